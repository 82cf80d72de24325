import pLimit from 'p-limit';
import { errorCodeOf } from '../engine/errors';
import type { Outcome } from '../engine/types';
import type { DeviceService, Services } from '../services/types';
import { processItem, THUMBNAIL_EDGE } from './engineCalls';
import { outputsFolder } from './folders';
import { failedWith, finishedWith, sourceFields } from './itemState';
import { keepThumbnail } from './keepThumbnail';
import type { Job, JobItem } from './model';
import { nameQueuedItems } from './names';
import { tidy } from './tidy';

/** The outcome of the item at `index`, already asked for as an estimate. */
export interface HeadStart {
  index: number;
  outcome: Promise<Outcome>;
}

export interface QueueOptions {
  /** Once it aborts no item starts, none is reported, and late outputs are deleted. */
  signal: AbortSignal;
  onChange(itemId: string, change: Partial<JobItem>): void;
  headStart?: HeadStart;
}

/** A phone's further cores are slow ones, and would only add heat and memory. */
export const laneCount = (device: DeviceService) =>
  Math.min(device.coreCount, 4);

/** Works through a job's queued items side by side. The engine holds back those that memory cannot take yet. */
export async function runQueue(
  { engine, files, device }: Services,
  job: Job,
  { signal, onChange, headStart }: QueueOptions,
): Promise<void> {
  async function keepOutput(outcome: Outcome, stem: string): Promise<Outcome> {
    if (outcome.path === null || signal.aborted) {
      return outcome;
    }
    const path = `${outputsFolder(job.id)}/${stem}.${outcome.format}`;
    try {
      await files.move(outcome.path, path);
      return { ...outcome, path };
    } catch (error) {
      await tidy(files, outcome.path);
      throw error;
    }
  }

  async function finish(
    item: JobItem,
    stem: string,
  ): Promise<Partial<JobItem>> {
    // What could not be read in the picker gets another chance, and else its reason.
    const source =
      item.sourceBytes === 0 &&
      sourceFields(await engine.probe(item.sourceUri));
    const process = () => processItem(engine, job, item);
    const made = await (headStart && item === job.items[headStart.index]
      ? headStart.outcome.catch(process)
      : process());
    const outcome = await keepOutput(made, stem);
    const thumbnailUri =
      item.thumbnailUri || !outcome.path || signal.aborted
        ? item.thumbnailUri
        : await keepThumbnail(
            files,
            engine.previewDecode(outcome.path, THUMBNAIL_EDGE),
            `${item.sourceUri}.thumb${item.iconSize ?? ''}`,
          );
    return { ...source, ...finishedWith(outcome), thumbnailUri };
  }

  await pLimit(laneCount(device)).map(
    nameQueuedItems(job),
    async ({ item, stem }) => {
      if (signal.aborted) {
        return;
      }
      onChange(item.id, { status: 'processing' });
      const change = await finish(item, stem).catch(error =>
        failedWith(errorCodeOf(error)),
      );
      if (signal.aborted) {
        await tidy(files, change.outputUri);
      } else {
        onChange(item.id, change);
      }
    },
  );
}
