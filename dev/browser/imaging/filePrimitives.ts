import { fromByteArray, toByteArray } from 'base64-js';
import { wrap } from 'comlink';
import { CodedError } from '../../../src/engine/errors';
import type { FilePart, Primitives } from '../../../src/engine/primitives';
import type { BrowserCache } from './BrowserCache';
import type { Search } from './search.worker';

export async function filePrimitives(cache: BrowserCache) {
  const search = wrap<Search>(
    new Worker(new URL('./search.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  // Waits for the worker to load.
  await search(new Blob(), new Uint8Array(), 0);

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

    findBytes: async (path, pattern, offset) =>
      search(cache.read(path), toByteArray(pattern), offset),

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
