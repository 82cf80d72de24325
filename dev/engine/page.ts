import { createImageEngine } from '../../src/engine/createImageEngine';
import type { ErrorCode } from '../../src/engine/errors';
import { errorCodeOf } from '../../src/engine/errors';
import type {
  ImageEngine,
  ImageInfo,
  ImageOutput,
} from '../../src/engine/types';
import { BrowserCache } from '../browser/imaging/BrowserCache';
import { browserPrimitives } from '../browser/imaging/browserPrimitives';
import { readSwitches } from '../browser/switches';
import { watchPrimitives } from './watchPrimitives';

type Answer = Partial<Omit<ImageOutput, 'format'> & ImageInfo> & {
  error?: ErrorCode;
};

const SOURCE = 'tmp/source';

const cache = await BrowserCache.open();
const native = await browserPrimitives(cache, readSwitches());
const { primitives, liveBitmaps, takeUsage } = watchPrimitives(native);
const engine = createImageEngine(primitives);

/** Calls the engine on the file that the page's input holds. */
async function callEngine(op: keyof ImageEngine, args: unknown[]) {
  await cache.write(SOURCE, document.querySelector('input')!.files![0]!);
  const call = engine[op] as (
    path: string,
    ...rest: unknown[]
  ) => Promise<Answer>;
  const start = performance.now();
  const { path, ...answer } = await call(SOURCE, ...args).catch(
    (error): Answer => ({ error: errorCodeOf(error) }),
  );
  const ms = Math.round(performance.now() - start);

  const base64 =
    path && (await native.readRange(path, 0, await native.fileSize(path)));
  const leftovers =
    liveBitmaps() +
    cache.list('').filter(file => file !== path && file !== SOURCE).length;
  await cache.remove('tmp');
  return { answer, ms, base64, leftovers, usage: takeUsage() };
}

declare global {
  interface Window {
    callEngine: typeof callEngine;
  }
}

window.callEngine = callEngine;
