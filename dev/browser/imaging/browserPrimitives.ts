import type { Primitives } from '../../../src/engine/primitives';
import type { BrowserCache } from './BrowserCache';
import { codecPrimitives } from './codecPrimitives';
import { filePrimitives } from './filePrimitives';

const MAX_CORES = 4;

/** The native module's codec and file calls, done for real by the browser. */
export async function browserPrimitives(
  cache: BrowserCache,
  { hasHeicCodec = true, memoryMegabytes = 3072 } = {},
): Promise<Primitives> {
  const cores = Math.min(navigator.hardwareConcurrency, MAX_CORES);
  return {
    ...(await filePrimitives(cache)),
    // One more than the queue fills, so that previews get through.
    ...(await codecPrimitives(cache, cores + 1, hasHeicCodec)),
    coreCount: () => cores,
    randomId: () => crypto.randomUUID(),
    availableMemory: async () => memoryMegabytes * 2 ** 20,
  };
}
