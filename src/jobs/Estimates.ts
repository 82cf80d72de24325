import { BEST_LOOK_QUALITY } from '../engine/search/ladder';
import type { Outcome } from '../engine/types';
import type { Services } from '../services/types';
import { compressOptions } from './engineCalls';
import type { CompressSettings } from './model';
import { tidy } from './tidy';

const keyOf = (path: string, settings: CompressSettings) =>
  JSON.stringify([path, compressOptions(settings)]);

/** Best look differs from Most pixels only where that had to go below its quality. */
const looksItsBest = (outcome: Outcome) =>
  outcome.path !== null &&
  (outcome.quality ?? BEST_LOOK_QUALITY) >= BEST_LOOK_QUALITY;

/** Real compressions made ahead of a job, kept so that none is made twice. */
export class Estimates {
  private readonly outcomes = new Map<string, Promise<Outcome>>();
  private taken?: Promise<Outcome>;

  constructor(private readonly services: Services) {}

  get(path: string, settings: CompressSettings): Promise<Outcome> {
    const key = keyOf(path, settings);
    const outcome = this.outcomes.get(key) ?? this.compress(path, settings);
    this.outcomes.set(key, outcome);
    return outcome;
  }

  /** Hands an estimate over, finished or not, and its file with it. */
  take(path: string, settings: CompressSettings): Promise<Outcome> | undefined {
    this.taken = this.outcomes.get(keyOf(path, settings));
    return this.taken;
  }

  async clear(): Promise<void> {
    const kept = await this.taken?.catch(() => null);
    await Promise.allSettled(
      [...this.outcomes.values()].map(async outcome => {
        const { path } = await outcome;
        await tidy(this.services.files, path === kept?.path ? null : path);
      }),
    );
  }

  private async compress(
    path: string,
    settings: CompressSettings,
  ): Promise<Outcome> {
    const mostPixels = await this.outcomes.get(
      keyOf(path, { ...settings, prefer: 'pixels' }),
    );
    return mostPixels && looksItsBest(mostPixels)
      ? mostPixels
      : this.services.engine.compress(path, compressOptions(settings));
  }
}
