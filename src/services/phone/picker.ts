import NativeImaging from '../../../modules/imaging/specs/NativeImaging';
import type { PickerService } from '../types';
import { pickFiles } from './pickFiles';
import { pickPhotos } from './pickPhotos';

const PICKERS = { photos: pickPhotos, files: pickFiles };
const UNNAMED = 'image';

export const picker: PickerService = {
  async pick(source, limit) {
    const images = await PICKERS[source](limit);
    return images.map(({ name, localCopy }) => ({
      name: name || UNNAMED,
      copyTo: async path =>
        NativeImaging.adoptPickedFile(await localCopy(), path),
    }));
  },

  sweep: () => NativeImaging.sweepPickedFiles(),
};
