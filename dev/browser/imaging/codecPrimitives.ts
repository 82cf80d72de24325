import { wrap } from 'comlink';
import { CodedError } from '../../../src/engine/errors';
import type { Primitives } from '../../../src/engine/primitives';
import type { BrowserCache } from './BrowserCache';
import type { Codec } from './codec.worker';
import './codedErrors';
import { signatureOf } from './signature';

/** A bitmap stays in the worker that decoded it, and so does all that is drawn from it. */
export async function codecPrimitives(
  cache: BrowserCache,
  workerCount: number,
  hasHeicCodec: boolean,
) {
  const workers = Array.from({ length: workerCount }, () => ({
    codec: wrap<Codec>(
      new Worker(new URL('./codec.worker.ts', import.meta.url), {
        type: 'module',
      }),
    ),
    handles: new Set<number>(),
  }));
  // Once every worker has answered, nothing is left to load over the network.
  await Promise.all(workers.map(({ codec }) => codec.release(0)));

  let lastHandle = 0;
  const ownerOf = (handle: number) =>
    workers.find(({ handles }) => handles.has(handle)) ?? workers[0]!;

  async function withNewHandle<Result>(
    { handles }: (typeof workers)[number],
    make: (handle: number) => Promise<Result>,
  ) {
    const handle = ++lastHandle;
    handles.add(handle);
    try {
      return await make(handle);
    } catch (error) {
      handles.delete(handle);
      throw error;
    }
  }

  async function decode(path: string, previewEdge: number) {
    const blob = cache.read(path);
    if (!hasHeicCodec && (await signatureOf(blob)) === 'heic') {
      throw new CodedError(
        'UNSUPPORTED_SOURCE',
        'The HEIC codec is switched off',
      );
    }
    const idlest = workers.reduce((a, b) =>
      b.handles.size < a.handles.size ? b : a,
    );
    return withNewHandle(idlest, handle =>
      idlest.codec.decode(handle, blob, previewEdge),
    );
  }

  async function releaseBitmap(bitmap: number) {
    const { codec, handles } = ownerOf(bitmap);
    await codec.release(bitmap);
    handles.delete(bitmap);
  }

  return {
    decode,
    releaseBitmap,

    // A browser cannot read a size without decoding.
    async inspect(path) {
      const { bitmap, ...header } = await decode(path, 0);
      await releaseBitmap(bitmap);
      return header;
    },

    draw(bitmap, ...layout) {
      const owner = ownerOf(bitmap);
      return withNewHandle(owner, handle =>
        owner.codec.draw(handle, bitmap, ...layout),
      );
    },

    encode: async (bitmap, format, quality, path) =>
      cache.write(
        path,
        await ownerOf(bitmap).codec.encode(bitmap, format, quality),
      ),

    isOpaque: bitmap => ownerOf(bitmap).codec.isOpaque(bitmap),

    histogram: (bitmap, ...grouping) =>
      ownerOf(bitmap).codec.histogram(bitmap, ...grouping),

    encodeIndexed: async (bitmap, palette, bitDepth, path) =>
      cache.write(
        path,
        await ownerOf(bitmap).codec.encodeIndexed(bitmap, palette, bitDepth),
      ),
  } satisfies Partial<Primitives>;
}
