import type { OutgoingFile } from '../../../modules/imaging/specs/NativeImaging';
import NativeImaging from '../../../modules/imaging/specs/NativeImaging';
import { extensionOf, fileNameOf } from '../../engine/cachePath';
import { CodedError } from '../../engine/errors';
import { FORMATS, OUTPUT_FORMATS } from '../../engine/formats';
import type { SaveService } from '../types';
import { requestPhotoAccess } from './permissions';

function outgoing(path: string): OutgoingFile {
  const format = OUTPUT_FORMATS.find(one => one === extensionOf(path));
  if (!format) {
    throw new CodedError('UNEXPECTED', `Not an output's name: ${path}`);
  }
  return { path, name: fileNameOf(path), mimeType: FORMATS[format].mimeType };
}

export const saver: SaveService = {
  async saveToGallery(path) {
    const { name, mimeType } = outgoing(path);
    if (!(await requestPhotoAccess())) {
      throw new CodedError('PERMISSION_DENIED', 'Photo access is refused');
    }
    await NativeImaging.saveToGallery(path, name, mimeType);
  },

  saveToFiles: async (path, name) =>
    NativeImaging.saveToFiles([{ ...outgoing(path), name }]),

  saveToFolder: async paths => NativeImaging.saveToFiles(paths.map(outgoing)),

  share: async paths => NativeImaging.share(paths.map(outgoing)),
};
