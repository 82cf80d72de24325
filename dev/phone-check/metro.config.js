const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// A debug build asks Metro for `index`, which from this root is the check.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(__dirname, '../..')],
});
