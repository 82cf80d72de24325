import pLimit from 'p-limit';
import * as v from 'valibot';
import { failedWith } from '../jobs/itemState';
import { ended, isActive } from '../jobs/jobState';
import type { Job, JobItem, StoredJob } from '../jobs/model';
import { JobItemSchema, JobSchema } from '../jobs/model';
import type { StorageService } from '../services/types';
import { readStored, unreadableKey } from './readStored';

const KEYS = ['jobs', 'items', 'journal'];

const Journal = v.object({
  jobs: v.array(JobSchema),
  items: v.array(JobItemSchema),
});
type Records = v.InferOutput<typeof Journal>;

/** One invalid record costs only itself. */
const validRecords =
  <Record>(schema: v.GenericSchema<Record>) =>
  (json: unknown) => {
    const records: unknown[] = Array.isArray(json) ? json : [undefined];
    const value = records.filter(record => v.is(schema, record));
    return { value, whole: value.length === records.length };
  };

const toRecords = (jobs: Job[]): Records => ({
  jobs: jobs.map(({ items, ...job }) => ({
    ...job,
    itemIds: items.map(item => item.id),
  })),
  items: jobs.flatMap(job => job.items),
});

/** Of two records with one id, the later counts. */
function fromRecords(jobs: StoredJob[], items: JobItem[]): Job[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return [...new Map(jobs.map(job => [job.id, job])).values()]
    .map(({ itemIds, ...job }) => ({
      ...job,
      items: itemIds.flatMap(id => itemsById.get(id) ?? []),
    }))
    .filter(job => job.items.length > 0)
    .map(job => (isActive(job) ? ended(job, failedWith('INTERRUPTED')) : job))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/**
 * Keeps History under `jobs` and `items`. A running job changes many times a
 * second, so its changes go to the small `journal` until it ends.
 */
export class HistoryStorage {
  private readonly inTurn = pLimit(1);
  private latest: Job[] = [];
  /** The ended jobs as last written, to tell whether any of them changed. */
  private written?: Job[];
  /** Stored jobs that the app is not showing; unknown after a failed read. */
  private unseen: Job[] | undefined = [];

  constructor(private readonly storage: StorageService) {}

  /** Newest first, and none if storage fails. */
  async load(): Promise<Job[]> {
    try {
      const { jobs, isSettled } = await this.read();
      this.written = isSettled ? jobs : undefined;
      return jobs;
    } catch {
      this.unseen = undefined;
      return [];
    }
  }

  /** Calls that pile up behind a write are served by the last of them. */
  save(jobs: Job[]): Promise<void> {
    this.latest = jobs;
    return this.inTurn(() =>
      jobs === this.latest ? this.write(jobs) : undefined,
    );
  }

  /** Also removes what could not be read, since that holds file names too. */
  clear(): Promise<void> {
    this.latest = [];
    return this.inTurn(async () => {
      await Promise.all(
        [...KEYS, ...KEYS.map(unreadableKey)].map(key =>
          this.storage.removeItem(key),
        ),
      );
      this.written = [];
      this.unseen = [];
    });
  }

  private async read() {
    const [jobs, items, journal] = await Promise.all([
      readStored(this.storage, 'jobs', validRecords(JobSchema)),
      readStored(this.storage, 'items', validRecords(JobItemSchema)),
      readStored(this.storage, 'journal', json =>
        v.is(Journal, json)
          ? { value: json, whole: true }
          : { value: toRecords([]), whole: false },
      ),
    ]);
    return {
      jobs: fromRecords(
        [...jobs, ...journal.jobs],
        [...items, ...journal.items],
      ),
      isSettled: journal.jobs.length === 0,
    };
  }

  private async write(jobs: Job[]): Promise<void> {
    this.unseen ??= (await this.read()).jobs;
    const { written } = this;
    const settled = [...jobs.filter(job => !isActive(job)), ...this.unseen];
    const isUnchanged =
      settled.length === written?.length &&
      settled.every((job, i) => job === written[i]);
    const records = isUnchanged ? undefined : toRecords(settled);
    await this.storage.setMany({
      journal: JSON.stringify(toRecords(jobs.filter(isActive))),
      ...(records && {
        jobs: JSON.stringify(records.jobs),
        items: JSON.stringify(records.items),
      }),
    });
    this.written = settled;
  }
}
