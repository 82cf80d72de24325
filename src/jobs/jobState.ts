import { hasSucceeded, isUnfinished } from './itemState';
import type { Job, JobItem, JobStatus } from './model';

export const isActive = ({ status }: Job) =>
  status === 'pending' || status === 'running';

export const changeItems = (
  job: Job,
  which: (item: JobItem) => boolean,
  change: Partial<JobItem>,
): Job => ({
  ...job,
  items: job.items.map(item => (which(item) ? { ...item, ...change } : item)),
});

function finalStatus(items: JobItem[]): JobStatus {
  if (items.some(item => item.skipReason === 'cancelled')) {
    return 'cancelled';
  }
  if (items.every(hasSucceeded)) {
    return 'done';
  }
  return items.some(hasSucceeded) ? 'partial' : 'failed';
}

/** Ends the job. `unfinished` is what becomes of the items it did not get through. */
export function ended(job: Job, unfinished: Partial<JobItem> = {}): Job {
  const { items } = changeItems(job, isUnfinished, unfinished);
  return { ...job, items, status: finalStatus(items) };
}

export const unsavedItems = (jobs: Job[]): JobItem[] =>
  jobs
    .flatMap(job => job.items)
    .filter(item => item.outputUri && !item.exported);

/** Over the items with an output. A source that made several counts once. */
export function byteTotals({ items }: Job) {
  const made = items.filter(item => item.outputUri);
  const sources = new Map(made.map(item => [item.sourceUri, item.sourceBytes]));
  const before = [...sources.values()].reduce((sum, bytes) => sum + bytes, 0);
  const after = made.reduce((sum, item) => sum + (item.outputBytes ?? 0), 0);
  return { before, after, saved: before - after };
}

/** Android cannot read back a stored value much larger than this many items. */
export const MAX_HISTORY_ITEMS = 2000;

/** The oldest jobs, which must go for History to take this many more items. */
export function jobsToDrop(newestFirst: Job[], incomingItems: number): Job[] {
  let count = incomingItems;
  return newestFirst.filter(
    job => (count += job.items.length) > MAX_HISTORY_ITEMS,
  );
}

export const thumbnailOf = ({ items }: Job) =>
  items.find(item => item.thumbnailUri)?.thumbnailUri;
