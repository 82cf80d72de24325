import type { Size } from '../../src/engine/geometry';

/** The size search exactly as specified, at any cost: the oracle for the real one. */
export async function literalSearch(
  source: Size,
  maxBytes: number,
  bytesAt: (size: Size, quality: number) => Promise<number>,
) {
  const sourceEdge = Math.max(source.width, source.height);
  let smallest = { size: source, quality: 0, bytes: Infinity };
  for (let edge = sourceEdge; ; edge = Math.max(320, edge * 0.85)) {
    const side = (length: number) =>
      Math.max(1, Math.round(length * (edge / sourceEdge)));
    const size = { width: side(source.width), height: side(source.height) };
    let best;
    for (let low = 10, high = 95, pass = 0; low <= high && pass < 7; pass++) {
      const quality = (low + high) >> 1;
      const result = { size, quality, bytes: await bytesAt(size, quality) };
      smallest = result.bytes < smallest.bytes ? result : smallest;
      if (result.bytes <= maxBytes) {
        best = result;
        low = quality + 1;
      } else {
        high = quality - 1;
      }
    }
    if (best || Math.round(edge) <= 320) {
      return best ?? smallest;
    }
  }
}
