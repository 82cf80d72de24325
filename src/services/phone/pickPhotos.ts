import type { Asset } from 'react-native-image-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { CodedError } from '../../engine/errors';
import { copyFailure } from './copyFailure';

/** With our patch, a photo that could not be read arrives without an address. */
function copyOf({
  uri,
  copyError = '',
}: Asset & { copyError?: string }): string {
  if (!uri) {
    throw copyFailure(copyError);
  }
  return uri;
}

/** The library has made its copies by the time it answers. */
export async function pickPhotos(limit: number) {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    // Any other mode turns HEIC into JPEG.
    assetRepresentationMode: 'current',
    selectionLimit: limit,
  });
  if (errorCode) {
    throw new CodedError(
      errorCode === 'permission' ? 'PERMISSION_DENIED' : 'UNEXPECTED',
      errorMessage ?? 'The photo picker failed',
    );
  }
  return assets.map(asset => ({
    name: asset.fileName,
    localCopy: () => copyOf(asset),
  }));
}
