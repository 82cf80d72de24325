import type { StagedImage } from '../../src/jobs/createJob';
import { isActive } from '../../src/jobs/jobState';
import type { Job, JobRequest } from '../../src/jobs/model';
import type { Services } from '../../src/services/types';
import type { Stores } from '../../src/stores/createStores';
import type { BrowserCache } from '../browser/imaging/BrowserCache';

/** Puts files where the picker would, ready for a job. */
export const stage = (
  cache: BrowserCache,
  { engine }: Services,
  files: File[],
) =>
  Promise.all(
    files.map(async file => {
      const path = `staging/${crypto.randomUUID()}`;
      await cache.write(path, file);
      return { path, name: file.name, info: await engine.probe(path) };
    }),
  );

/** Runs a job through the app's own queue, to its end. */
export async function runJob(
  { jobs }: Stores,
  request: JobRequest,
  images: StagedImage[],
): Promise<Job> {
  const ending = new Promise<Job>(resolve => {
    const before = jobs.getState().jobs[0]?.id;
    const stop = jobs.subscribe(({ jobs: [job] }) => {
      if (job && job.id !== before && !isActive(job)) {
        stop();
        resolve(job);
      }
    });
  });
  await jobs.getState().start(request, images);
  return ending;
}
