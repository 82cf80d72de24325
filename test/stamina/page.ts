import { browserServices } from '../../dev/browser/browserServices';
import { BrowserCache } from '../../dev/browser/imaging/BrowserCache';
import { browserPrimitives } from '../../dev/browser/imaging/browserPrimitives';
import { runJob, stage } from '../../dev/engine/runJob';
import { watchPrimitives } from '../../dev/engine/watchPrimitives';
import { createStores } from '../../src/stores/createStores';

const SYNCHRONOUS = ['coreCount', 'randomId'];

const cache = await BrowserCache.open();
const { primitives, liveBitmaps, takeUsage } = watchPrimitives(
  await browserPrimitives(cache),
);
const fault = { callsToGo: -1, struck: undefined };
const faulty = Object.fromEntries(
  Object.entries(primitives).map(([name, call]) => [
    name,
    (...args) => {
      if (SYNCHRONOUS.includes(name) || fault.callsToGo-- !== 0) {
        return call(...args);
      }
      fault.struck = name;
      return Promise.reject({ code: 'STORAGE_FULL' });
    },
  ]),
);
const services = browserServices(cache, faulty);
const stores = await createStores(services);

const remains = () => ({ bitmaps: liveBitmaps(), files: cache.list('') });

/** The real queue and engine, on the files in the page's input. */
window.stamina = {
  async run(request, { copies = 1, cores = 1, failingCall = -1 } = {}) {
    const images = await stage(
      cache,
      services,
      Array(copies)
        .fill([...document.querySelector('input').files])
        .flat(),
    );
    services.device.coreCount = cores;
    takeUsage();
    Object.assign(fault, { callsToGo: failingCall, struck: undefined });
    const bitmapsBefore = liveBitmaps();
    const job = await runJob(stores, request, images);
    fault.callsToGo = -1;
    return {
      job,
      struck: fault.struck,
      ...takeUsage(),
      files: cache.list(''),
      bitmaps: liveBitmaps() - bitmapsBefore,
    };
  },

  done: jobId => stores.jobs.getState().releaseSources(jobId),

  clearAll: () => stores.jobs.getState().clearAll().then(remains),
};
