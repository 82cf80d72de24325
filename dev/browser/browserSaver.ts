import { extensionOf, fileNameOf } from '../../src/engine/cachePath';
import { CodedError } from '../../src/engine/errors';
import type { SaveService } from '../../src/services/types';
import type { BrowserCache } from './imaging/BrowserCache';

/** Chromium drops downloads that come faster than ten a second. */
const DOWNLOAD_GAP_MS = 125;

/** The gallery, the file dialog and the share sheet all end in a download. */
export function browserSaver(
  cache: BrowserCache,
  askForGallery: () => boolean,
): SaveService {
  async function download(path: string, name = fileNameOf(path)) {
    Object.assign(document.createElement('a'), {
      href: cache.address(path),
      download: name,
    }).click();
    await new Promise(resolve => setTimeout(resolve, DOWNLOAD_GAP_MS));
    return true;
  }

  async function downloadAll(paths: string[]) {
    for (const path of paths) {
      await download(path);
    }
    return true;
  }

  return {
    async saveToGallery(path) {
      if (!askForGallery()) {
        throw new CodedError(
          'PERMISSION_DENIED',
          'Gallery access is switched off',
        );
      }
      if (extensionOf(path) === 'ico') {
        throw new CodedError(
          'GALLERY_REFUSED',
          'Like most galleries, this one takes no icons',
        );
      }
      await download(path);
    },
    saveToFiles: download,
    saveToFolder: downloadAll,
    share: downloadAll,
  };
}
