const HEAD_BYTES = 1024 * 1024;
/** Gamma 1/2.2 and sRGB's red, which is how many tools write "sRGB". */
const SRGB_GAMMA = 45_455;
const SRGB_RED_X = 64_000;

export async function decodePng(blob: Blob) {
  const head = await blob.slice(0, HEAD_BYTES).arrayBuffer();
  const [beforePixels = ''] = new TextDecoder('latin1')
    .decode(head)
    .split('IDAT', 1);
  const numberIn = (chunk: string, offset: number) =>
    beforePixels.includes(chunk)
      ? new DataView(head).getUint32(beforePixels.indexOf(chunk) + 4 + offset)
      : undefined;
  // Chromium takes that gamma literally, and darkens the shadows.
  const meansSrgb =
    numberIn('gAMA', 0) === SRGB_GAMMA &&
    (numberIn('cHRM', 8) ?? SRGB_RED_X) === SRGB_RED_X &&
    !/iCCP|cICP/.test(beforePixels);
  return {
    picture: await createImageBitmap(blob, {
      colorSpaceConversion: meansSrgb ? 'none' : 'default',
    }),
    // It does not see EXIF that follows the pixels.
    oriented: beforePixels.includes('eXIf'),
  };
}
