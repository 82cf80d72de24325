import { createStore } from 'zustand/vanilla';
import { TEMPORARY_FOLDER } from '../engine/cachePath';
import type { StagedImage } from '../jobs/createJob';
import { createJob } from '../jobs/createJob';
import type { Destination, ExportReport } from '../jobs/exportFiles';
import { exportFiles } from '../jobs/exportFiles';
import {
  OUTPUTS_FOLDER,
  outputsFolder,
  SOURCES_FOLDER,
  sourcesFolder,
  STAGING_FOLDER,
} from '../jobs/folders';
import { CANCELLED, canRetry, hasSucceeded, QUEUED } from '../jobs/itemState';
import { changeItems, ended, isActive, jobsToDrop } from '../jobs/jobState';
import type { Job, JobItem, JobRequest } from '../jobs/model';
import {
  overdueSources,
  replaceWithPreviews,
  spentSources,
} from '../jobs/releaseSources';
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

interface Run {
  controller: AbortController;
  /** A finished item that is being redone, to fall back on. */
  redone?: JobItem;
}

export async function createJobsStore(services: Services) {
  const { files, saver, storage } = services;
  const history = new HistoryStorage(storage);
  const stored = await history.load();
  const runs = new Map<string, Run>();

  return createStore<JobsState>((set, get) => {
    const findEnded = (jobId: string) =>
      get().jobs.find(job => job.id === jobId && !isActive(job));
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

    function end(jobId: string, unfinished?: Partial<JobItem>) {
      const { controller, redone } = runs.get(jobId) ?? {};
      controller?.abort();
      runs.delete(jobId);
      update(jobId, job =>
        ended(redone ? settleRedo(job, redone) : job, unfinished),
      );
    }

    function settleRedo(job: Job, earlier: JobItem): Job {
      const redo = job.items.find(item => item.id === earlier.id) ?? earlier;
      if (!hasSucceeded(redo)) {
        return changeItems(job, item => item === redo, {
          ...earlier,
          errorCode: redo.errorCode,
        });
      }
      void tidy(
        files,
        redo.outputUri === earlier.outputUri ? null : earlier.outputUri,
      );
      return job;
    }

    async function run(
      job: Job,
      { headStart, redone }: { headStart?: HeadStart; redone?: JobItem } = {},
    ) {
      const controller = new AbortController();
      runs.set(job.id, { controller, redone });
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
        end(job.id);
      }
    }

    const release = (sources: string[]) =>
      replaceWithPreviews(services, sources, source =>
        get().jobs.some(job => source.startsWith(sourcesFolder(job.id))),
      );

    void overdueSources(services, stored).then(release);

    return {
      jobs: stored,
      saveFailed: false,

      async start(request, images, headStart) {
        const job = await createJob(services, request, images);
        const dropped = jobsToDrop(get().jobs, job.items.length);
        setJobs([job, ...get().jobs.filter(other => !dropped.includes(other))]);
        dropped.forEach(({ id }) => removeFiles(id));
        void run(job, { headStart });
        return job.id;
      },

      cancel: jobId => end(jobId, CANCELLED),

      retry(jobId) {
        const job = findEnded(jobId);
        if (job) {
          void run(changeItems(job, canRetry, QUEUED));
        }
      },

      redoAsWebp(redone) {
        const job = findEnded(redone.jobId);
        if (job) {
          void run(
            changeItems(job, item => item.id === redone.id, {
              ...QUEUED,
              asWebp: true,
            }),
            { redone },
          );
        }
      },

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
        const finished = findEnded(jobId);
        const sources = finished ? spentSources(finished) : [];
        if (sources.length > 0) {
          update(jobId, job =>
            changeItems(job, item => sources.includes(item.sourceUri), {
              sourceIsPreview: true,
            }),
          );
          await release(sources);
        }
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
