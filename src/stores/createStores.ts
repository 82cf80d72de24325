import { TEMPORARY_FOLDER } from '../engine/cachePath';
import { STAGING_FOLDER } from '../jobs/folders';
import { tidy } from '../jobs/tidy';
import type { Services } from '../services/types';
import { createJobsStore } from './jobsStore';
import { createPrefsStore } from './prefsStore';
import { createSelectionStore } from './selectionStore';

/** Launch: loads what is stored, and sweeps what the last run left half used. Never rejects. */
export async function createStores(services: Services) {
  const [jobs, prefs] = await Promise.all([
    createJobsStore(services),
    createPrefsStore(services.storage),
    Promise.allSettled([
      tidy(services.files, STAGING_FOLDER, TEMPORARY_FOLDER),
      services.picker.sweep(),
    ]),
  ]);
  return { jobs, prefs, selection: createSelectionStore(services) };
}

export type Stores = Awaited<ReturnType<typeof createStores>>;
