import { fromByteArray, toByteArray } from 'base64-js';
import { CodedError } from '../../../src/engine/errors';
import type { FilePart, Primitives } from '../../../src/engine/primitives';
import type { BrowserCache } from './BrowserCache';

const SEARCH_STEP = 4 * 1024 * 1024;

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

export function filePrimitives(cache: BrowserCache) {
  const bytesOf = async (path: string, start: number, length: number) =>
    new Uint8Array(
      await cache
        .read(path)
        .slice(start, start + length)
        .arrayBuffer(),
    );

  function blobPart({
    base64,
    path = '',
    offset = 0,
    length = 0,
  }: FilePart): BlobPart {
    if (base64 !== undefined) {
      return new Uint8Array(toByteArray(base64));
    }
    const range = cache.read(path).slice(offset, offset + length);
    if (range.size < length) {
      throw new CodedError(
        'DAMAGED_SOURCE',
        `${path} ends before byte ${offset + length}`,
      );
    }
    return range;
  }

  return {
    fileSize: async path => cache.read(path).size,

    readRange: async (path, offset, length) =>
      fromByteArray(await bytesOf(path, offset, length)),

    async findBytes(path, base64, offset) {
      const pattern = toByteArray(base64);
      for (
        let start = offset;
        start < cache.read(path).size;
        start += SEARCH_STEP
      ) {
        const at = indexOfPattern(
          await bytesOf(path, start, SEARCH_STEP + pattern.length),
          pattern,
        );
        if (at >= 0) {
          return start + at;
        }
      }
      return -1;
    },

    async assemble(path, parts) {
      // Copied, because a blob of slices dies with the stored files it was cut from.
      const bytes = await new Blob(parts.map(blobPart)).arrayBuffer();
      return cache.write(path, new Blob([bytes]));
    },

    listFiles: async folder =>
      cache.list(folder).map(path => ({ path, bytes: cache.read(path).size })),

    async moveFile(path, destination) {
      await cache.write(destination, cache.read(path));
      await cache.remove(path);
    },

    removePath: path => cache.remove(path),
  } satisfies Partial<Primitives>;
}
