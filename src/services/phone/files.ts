import NativeImaging from '../../../modules/imaging/specs/NativeImaging';
import { assertCachePath } from '../../engine/cachePath';
import type { FileService } from '../types';

const cacheUri = NativeImaging.cacheUri();

export const files: FileService = {
  list: folder => NativeImaging.listFiles(folder),
  move: (path, destination) => NativeImaging.moveFile(path, destination),
  remove: path => NativeImaging.removePath(path),

  displayUri(path) {
    assertCachePath(path);
    return cacheUri + path.split('/').map(encodeURIComponent).join('/');
  },
};
