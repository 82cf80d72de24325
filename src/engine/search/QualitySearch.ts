import { clamp } from '../geometry';
import type { Rung } from './ladder';
import { MAX_QUALITY } from './ladder';
import type { Encoded, Encoder, Estimator } from './types';

interface Trial<Result> {
  quality: number;
  result: Result;
  /** Real bytes over estimated bytes, where there is an estimate. */
  correction?: number;
}

const MAX_ENCODES = 7;
/** Estimates that have not settled a size by now are misleading, and bisection takes over. */
const MAX_GUIDED_ENCODES = 5;
/** How much a photo typically grows with each step of quality. */
const TYPICAL_GROWTH = 0.03;
const MAX_SECANT_STEPS = 4;

/** The highest quality from `low` to `high` whose `excess` is not above 0, or else `low`. */
async function highestWithin(
  low: number,
  high: number,
  excess: (quality: number) => Promise<number>,
) {
  let last = { quality: low, excess: await excess(low) };
  let growth = TYPICAL_GROWTH;
  for (let step = 0; low < high; step++) {
    const aim =
      growth > 0 && step < MAX_SECANT_STEPS
        ? last.quality - last.excess / growth
        : (low + high + 1) / 2;
    const quality = clamp(Math.floor(aim), low + 1, high);
    const next = { quality, excess: await excess(quality) };
    growth = (next.excess - last.excess) / (next.quality - last.quality);
    last = next;
    [low, high] = next.excess <= 0 ? [quality, high] : [low, quality - 1];
  }
  return low;
}

/** Closes in on the highest quality that fits, at one size. */
export class QualitySearch<Result extends Encoded> {
  highestFit?: Trial<Result>;
  lowestMiss?: Trial<Result>;
  private encodes = 0;
  readonly estimator: Estimator | null;
  private readonly estimates = new Map<number, number>();

  constructor(
    readonly rung: Rung,
    private readonly maxBytes: number,
    private readonly encoder: Encoder<Result>,
  ) {
    this.estimator = encoder.estimatorFor(rung.size);
  }

  /**
   * The quality most worth a real encode, or null when none is. `correction`
   * comes from another size, and serves until this one has its own.
   */
  async nextQuality(correction = 1): Promise<number | null> {
    const { highestFit, lowestMiss, estimator } = this;
    const low = highestFit ? highestFit.quality + 1 : this.rung.minQuality;
    const high = lowestMiss ? lowestMiss.quality - 1 : MAX_QUALITY;
    const encodesLeft = MAX_ENCODES - this.encodes;
    if (low > high || encodesLeft === 0) {
      return null;
    }
    if (encodesLeft === 1 && !highestFit) {
      return low;
    }
    if (!estimator || this.encodes >= MAX_GUIDED_ENCODES) {
      // Until something fits, lean as low as bisection allows: a hopeless size then costs two encodes.
      const middle = Math.ceil((low + high) / 2);
      return highestFit
        ? middle
        : clamp(high + 1 - 2 ** (encodesLeft - 1), low, middle);
    }

    const excess = async (quality: number) =>
      Math.log(
        ((await this.estimate(estimator, quality)) *
          (this.correctionAt(quality) ?? correction)) /
          this.maxBytes,
      );
    const { atNextQuality, elsewhere } = this.encoder.doubt;
    const clearlyOver =
      (await excess(low)) > (highestFit ? atNextQuality : elsewhere);
    return clearlyOver ? null : highestWithin(low, high, excess);
  }

  async encode(quality: number): Promise<Trial<Result>> {
    const result = await this.encoder.encode(this.rung.size, quality);
    const correction = this.estimator
      ? result.bytes / (await this.estimate(this.estimator, quality))
      : undefined;
    const trial = { quality, result, correction };
    this.encodes++;
    this[result.bytes <= this.maxBytes ? 'highestFit' : 'lowestMiss'] = trial;
    return trial;
  }

  private async estimate(
    estimator: Estimator,
    quality: number,
  ): Promise<number> {
    const bytes = this.estimates.get(quality) ?? (await estimator(quality));
    this.estimates.set(quality, bytes);
    return bytes;
  }

  private correctionAt(quality: number): number | undefined {
    const { highestFit: below, lowestMiss: above } = this;
    if (!below?.correction || !above?.correction) {
      return (below ?? above)?.correction;
    }
    const share = (quality - below.quality) / (above.quality - below.quality);
    return below.correction + share * (above.correction - below.correction);
  }
}
