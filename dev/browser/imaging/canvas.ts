/** Drawn on the processor, as on the phones: a graphics card caps the size. */
export const newCanvas = (width: number, height: number) =>
  new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;

/** A decoded picture keeps its own colour space and orientation until it is drawn. */
export function uprightInSrgb(picture: ImageBitmap | VideoFrame): ImageBitmap {
  const frame = new VideoFrame(picture, { timestamp: 0 });
  const { colorSpace, displayWidth, displayHeight } = frame;
  const { rotation, flip } = frame as { rotation?: number; flip?: boolean };
  frame.close();
  if (
    picture instanceof ImageBitmap &&
    rotation === 0 &&
    !flip &&
    colorSpace.primaries === 'bt709' &&
    colorSpace.transfer === 'iec61966-2-1'
  ) {
    return picture;
  }
  const context = newCanvas(displayWidth, displayHeight);
  context.drawImage(picture, 0, 0);
  picture.close();
  return context.canvas.transferToImageBitmap();
}

export function pixelsOf(bitmap: ImageBitmap): ImageData {
  const context = newCanvas(bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);
  const pixels = context.getImageData(0, 0, bitmap.width, bitmap.height);
  // Frees the canvas now, not at the next garbage collection.
  context.canvas.width = 0;
  return pixels;
}

export async function toBlob(
  bitmap: ImageBitmap,
  options: ImageEncodeOptions,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('bitmaprenderer')!;
  context.transferFromImageBitmap(await createImageBitmap(bitmap));
  return canvas.convertToBlob(options).finally(() => {
    canvas.width = canvas.height = 1;
    context.transferFromImageBitmap(null);
  });
}
