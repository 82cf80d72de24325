import { createStore } from 'zustand/vanilla';
import { TEMPORARY_FOLDER } from '../engine/cachePath';
import type { StagedImage } from '../jobs/createJob';
import { createJob } from '../jobs/createJob';
import { PREVIEW_EDGE } from '../jobs/engineCalls';
import type { Destination, ExportReport } from '../jobs/exportFiles';
import { exportFiles } from '../jobs/exportFiles';
import {
  OUTPUTS_FOLDER,
  outputsFolder,
  SOURCES_FOLDER,
  sourcesFolder,
  STAGING_FOLDER,
} from '../jobs/folders';
import { CANCELLED, canRetry, QUEUED } from '../jobs/itemState';
import {
  changeItems,
  ended,
  isActive,
  jobsToDrop,
  spentSources,
} from '../jobs/jobState';
import { keepPreview } from '../jobs/keepPreview';
import type { Job, JobItem, JobRequest } from '../jobs/model';
import type { HeadStart } from '../jobs/runQueue';
import { runQueue } from '../jobs/runQueue';
import { tidy } from '../jobs/tidy';
import type { Services } from '../services/types';
import { HistoryStorage } from './HistoryStorage';

export interface JobsState {
  /** Newest first. */
  jobs: Job[];
  /** History on the device is behind what is shown. */
  saveFailed: boolean;
  /** Resolves to the job's id as soon as it is running. */
  start(
    request: JobRequest,
    images: StagedImage[],
    headStart?: HeadStart,
  ): Promise<string>;
  cancel(jobId: string): void;
  /** Runs the failed and cancelled items again. */
  retry(jobId: string): void;
  redoAsWebp(item: JobItem): void;
  exportTo(
    destination: Destination,
    jobId: string,
    paths: string[],
  ): Promise<ExportReport>;
  /** Swaps the source copies that are no longer needed for previews without metadata. */
  releaseSources(jobId: string): Promise<void>;
  remove(jobId: string): Promise<void>;
  clearAll(): Promise<void>;
}

export async function createJobsStore(services: Services) {
  const { engine, files, saver, storage } = services;
  const history = new HistoryStorage(storage);
  const stored = await history.load();
  const runs = new Map<string, AbortController>();
  const releasing = new Set<string>();

  return createStore<JobsState>((set, get) => {
    const find = (jobId: string) => get().jobs.find(job => job.id === jobId);
    const removeFiles = (jobId: string) =>
      tidy(files, sourcesFolder(jobId), outputsFolder(jobId));

    const report = (saving: Promise<void>) =>
      saving.then(
        () => set({ saveFailed: false }),
        () => set({ saveFailed: true }),
      );

    function setJobs(jobs: Job[]) {
      set({ jobs });
      void report(history.save(jobs));
    }

    const update = (jobId: string, change: (job: Job) => Job) =>
      setJobs(get().jobs.map(job => (job.id === jobId ? change(job) : job)));

    async function run(job: Job, headStart?: HeadStart) {
      const controller = new AbortController();
      runs.set(job.id, controller);
      update(job.id, () => ({ ...job, status: 'running' }));
      await runQueue(services, job, {
        signal: controller.signal,
        headStart,
        onChange: (itemId, change) =>
          update(job.id, now =>
            changeItems(now, item => item.id === itemId, change),
          ),
      });
      if (!controller.signal.aborted) {
        runs.delete(job.id);
        update(job.id, ended);
      }
    }

    function runAgain(
      jobId: string,
      which: (item: JobItem) => boolean,
      change?: Partial<JobItem>,
    ) {
      const job = find(jobId);
      if (job && !isActive(job)) {
        void tidy(
          files,
          ...job.items.filter(which).map(item => item.outputUri),
        );
        void run(changeItems(job, which, { ...QUEUED, ...change }));
      }
    }

    return {
      jobs: stored,
      saveFailed: false,

      async start(request, images, headStart) {
        const job = await createJob(services, request, images);
        const dropped = jobsToDrop(get().jobs, job.items.length);
        setJobs([job, ...get().jobs.filter(other => !dropped.includes(other))]);
        dropped.forEach(({ id }) => removeFiles(id));
        void run(job, headStart);
        return job.id;
      },

      cancel(jobId) {
        runs.get(jobId)?.abort();
        runs.delete(jobId);
        update(jobId, job => ended(job, CANCELLED));
      },

      retry: jobId => runAgain(jobId, canRetry),

      redoAsWebp: ({ id, jobId }) =>
        runAgain(jobId, item => item.id === id, { asWebp: true }),

      async exportTo(destination, jobId, paths) {
        const outcome = await exportFiles(saver, destination, paths);
        const change = {
          exported: true,
          ...(destination === 'gallery' && { savedToGallery: true }),
        };
        update(jobId, job =>
          changeItems(
            job,
            item => outcome.exported.includes(item.outputUri ?? ''),
            change,
          ),
        );
        return outcome;
      },

      async releaseSources(jobId) {
        if (releasing.has(jobId)) {
          return;
        }
        releasing.add(jobId);
        // Previews take a while, and meanwhile the job may be retried or deleted.
        const isSpent = (source: string) =>
          spentSources(find(jobId)).includes(source);
        const previews = new Map<string, string | null>();
        for (const source of spentSources(find(jobId))) {
          if (isSpent(source)) {
            previews.set(
              source,
              await keepPreview(
                files,
                engine.previewDecode(source, PREVIEW_EDGE),
                `${source}.preview`,
              ),
            );
          }
        }
        const released = [...previews.keys()].filter(isSpent);
        if (released.length > 0) {
          const swap = (job: Job, source: string) =>
            changeItems(job, item => item.sourceUri === source, {
              sourceUri: previews.get(source) ?? source,
              sourceIsPreview: true,
            });
          update(jobId, job => released.reduce(swap, job));
        }
        await tidy(
          files,
          ...[...previews].map(([source, preview]) =>
            released.includes(source) ? source : preview,
          ),
        );
        releasing.delete(jobId);
      },

      remove(jobId) {
        setJobs(get().jobs.filter(job => job.id !== jobId));
        return removeFiles(jobId);
      },

      async clearAll() {
        set({ jobs: [] });
        await Promise.all([
          report(history.clear()),
          tidy(
            files,
            SOURCES_FOLDER,
            OUTPUTS_FOLDER,
            STAGING_FOLDER,
            TEMPORARY_FOLDER,
          ),
        ]);
      },
    };
  });
}
