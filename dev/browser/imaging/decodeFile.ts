import { CodedError } from '../../../src/engine/errors';
import { decodeHeic } from './decodeHeic';
import { decodePng } from './decodePng';
import { signatureOf } from './signature';

/** Only this decoder can subsample a JPEG, in eighths and never above the size it is given. */
async function decodeJpegPreview(blob: Blob, previewEdge: number) {
  const side = 2 * previewEdge;
  const data = await blob.arrayBuffer();
  const decoder = new ImageDecoder({
    data,
    type: 'image/jpeg',
    desiredWidth: side,
    desiredHeight: side,
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

export async function decodeFile(blob: Blob, previewEdge: number) {
  const signature = await signatureOf(blob);
  // Chromium ignores the EXIF orientation of a WebP.
  const oriented = signature !== 'webp';
  try {
    if (signature === 'png') {
      return await decodePng(blob);
    }
    if (signature === 'jpg' && previewEdge > 0) {
      return { picture: await decodeJpegPreview(blob, previewEdge), oriented };
    }
    const picture = await (signature === 'heic'
      ? decodeHeic(blob)
      : createImageBitmap(blob));
    return { picture, oriented };
  } catch (error) {
    throw error instanceof DOMException
      ? new CodedError('UNSUPPORTED_SOURCE', error.message)
      : error;
  }
}
