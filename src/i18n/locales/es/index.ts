import common from './common.json';
import compress from './compress.json';
import convert from './convert.json';
import errors from './errors.json';
import history from './history.json';
import home from './home.json';
import picker from './picker.json';
import progress from './progress.json';
import resize from './resize.json';
import result from './result.json';
import settings from './settings.json';

export default {
  common,
  compress,
  convert,
  errors,
  history,
  home,
  picker,
  progress,
  resize,
  result,
  settings,
};
