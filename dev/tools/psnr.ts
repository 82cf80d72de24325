import sharp from 'sharp';

/** How close two pictures of one size are, in decibels, as seen on grey. */
export async function psnr(
  a: Buffer | string,
  b: Buffer | string,
): Promise<number> {
  const levels = (file: Buffer | string) =>
    sharp(file).autoOrient().flatten({ background: '#888' }).raw().toBuffer();
  const [first, second] = await Promise.all([levels(a), levels(b)]);
  const squares = first.reduce(
    (sum, level, i) => sum + (level - second[i]!) ** 2,
    0,
  );
  return 10 * Math.log10((255 ** 2 * first.length) / squares);
}
