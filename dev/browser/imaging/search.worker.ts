import { expose } from 'comlink';

const STEP = 4 * 1024 * 1024;

function indexOfPattern(bytes: Uint8Array, pattern: Uint8Array): number {
  const first = pattern[0]!;
  for (
    let at = bytes.indexOf(first);
    at >= 0;
    at = bytes.indexOf(first, at + 1)
  ) {
    if (pattern.every((byte, i) => bytes[at + i] === byte)) {
      return at;
    }
  }
  return -1;
}

/** The `findBytes` primitive. */
async function search(
  blob: Blob,
  pattern: Uint8Array,
  offset: number,
): Promise<number> {
  for (let start = offset; start < blob.size; start += STEP) {
    const bytes = await blob
      .slice(start, start + STEP + pattern.length)
      .arrayBuffer();
    const at = indexOfPattern(new Uint8Array(bytes), pattern);
    if (at >= 0) {
      return start + at;
    }
  }
  return -1;
}

export type Search = typeof search;

expose(search);
