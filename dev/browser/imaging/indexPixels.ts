import { buf as crc32 } from 'crc-32';
import { ascii, bigEndian } from '../../../src/engine/containers/bytes';

const premultiplied = (pixel: number) => {
  const alpha = pixel & 0xff;
  const channel = (shift: number) =>
    Math.floor((((pixel >>> shift) & 0xff) * alpha) / 255);
  return { r: channel(24), g: channel(16), b: channel(8), a: alpha };
};

function nearestEntryFinder(palette: Uint8Array) {
  const view = new DataView(palette.buffer);
  const entries = Array.from({ length: palette.length / 4 }, (_, i) =>
    premultiplied(view.getInt32(4 * i)),
  );
  const known = new Map<number, number>();
  return (pixel: number): number => {
    let nearest = known.get(pixel);
    if (nearest === undefined) {
      const { r, g, b, a } = premultiplied(pixel);
      nearest = 0;
      for (let i = 0, least = Infinity; i < entries.length; i++) {
        const entry = entries[i]!;
        const apart =
          (entry.r - r) ** 2 +
          (entry.g - g) ** 2 +
          (entry.b - b) ** 2 +
          (entry.a - a) ** 2;
        if (apart < least) {
          least = apart;
          nearest = i;
        }
      }
      known.set(pixel, nearest);
    }
    return nearest;
  };
}

/** The `encodeIndexed` primitive: one IDAT chunk. */
export async function indexPixels(
  { data, width, height }: ImageData,
  palette: Uint8Array,
  bitDepth: number,
): Promise<Blob> {
  const pixels = new DataView(data.buffer);
  const nearestEntry = nearestEntryFinder(palette);
  const stride = 1 + Math.ceil((width * bitDepth) / 8);
  const rows = new Uint8Array(stride * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0, bit = 0; x < width; x++, bit += bitDepth) {
      const index = nearestEntry(pixels.getInt32(4 * (y * width + x)));
      rows[y * stride + 1 + (bit >> 3)]! |= index << (8 - bitDepth - (bit & 7));
    }
  }
  const stream = new Blob([rows])
    .stream()
    .pipeThrough(new CompressionStream('deflate'));
  const deflated = new Uint8Array(await new Response(stream).arrayBuffer());
  const type = ascii('IDAT');
  return new Blob([
    Uint8Array.from([...bigEndian(deflated.length, 4), ...type]),
    deflated,
    Uint8Array.from(bigEndian(crc32(deflated, crc32(type)), 4)),
  ]);
}
