import { bigEndian, toBase64 } from '../../../src/engine/containers/bytes';

/** The `histogram` primitive. */
export function countColours(
  { data, width }: ImageData,
  mask: number,
  minRun: number,
  limit: number,
): string | null {
  const pixels = new DataView(data.buffer);
  const groups = new Map<
    number,
    { r: number; g: number; b: number; a: number; count: number }
  >();
  for (let row = 0; row < data.length; row += 4 * width) {
    for (let x = 0, run = 1; x < width; x += run) {
      const pixel = pixels.getInt32(row + 4 * x);
      for (
        run = 1;
        x + run < width && pixels.getInt32(row + 4 * (x + run)) === pixel;
      ) {
        run++;
      }
      if (run < minRun) {
        continue;
      }
      let group = groups.get(pixel & mask);
      if (!group) {
        if (groups.size === limit) {
          return null;
        }
        group = { r: 0, g: 0, b: 0, a: 0, count: 0 };
        groups.set(pixel & mask, group);
      }
      group.r += run * (pixel >>> 24);
      group.g += run * ((pixel >>> 16) & 0xff);
      group.b += run * ((pixel >>> 8) & 0xff);
      group.a += run * (pixel & 0xff);
      group.count += run;
    }
  }
  const bytes = [...groups.values()].flatMap(({ r, g, b, a, count }) => [
    ...[r, g, b, a].map(sum => Math.round(sum / count)),
    ...bigEndian(count, 4),
  ]);
  return toBase64(bytes);
}
