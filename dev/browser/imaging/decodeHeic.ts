import loadLibheif from 'libheif-js/libheif-wasm/libheif-bundle.mjs';
import { CodedError } from '../../../src/engine/errors';

let decoder:
  InstanceType<ReturnType<typeof loadLibheif>['HeifDecoder']> | undefined;

const P3_PRIMARIES = 12;
/** The X of an ICC profile's red is 0.436 in sRGB and 0.515 in Display P3. */
const WIDE_RED = 0.48;

/** libheif leaves colour as stored. Phones store sRGB or Display P3. */
function colourSpaceOf(bytes: Uint8Array): PredefinedColorSpace {
  const view = new DataView(bytes.buffer);
  const text = new TextDecoder('latin1').decode(bytes);
  const profile = text.indexOf('colrprof');
  if (profile >= 0) {
    const redTag = text.indexOf('rXYZ', profile);
    const red =
      redTag < 0
        ? 0
        : view.getInt32(profile + 8 + view.getUint32(redTag + 4) + 8) / 65_536;
    return red > WIDE_RED ? 'display-p3' : 'srgb';
  }
  const codes = text.indexOf('colrnclx');
  return codes >= 0 && view.getUint16(codes + 8) === P3_PRIMARIES
    ? 'display-p3'
    : 'srgb';
}

export async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  decoder ??= new (loadLibheif().HeifDecoder)();
  const images = decoder.decode(bytes);
  try {
    const primary = images.find(image => image.is_primary());
    const pixels =
      primary &&
      (await new Promise<ImageData | null>(resolve => {
        const colorSpace = colourSpaceOf(bytes);
        primary.display(
          new ImageData(primary.get_width(), primary.get_height(), {
            colorSpace,
          }),
          resolve,
        );
      }));
    if (!pixels) {
      throw new CodedError(
        'DAMAGED_SOURCE',
        'libheif could not decode the file',
      );
    }
    return await createImageBitmap(pixels);
  } finally {
    images.forEach(image => image.free());
  }
}
