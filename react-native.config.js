const path = require('node:path');

module.exports = {
  dependencies: {
    'snugshot-imaging': { root: path.join(__dirname, 'modules/imaging') },
  },
};
