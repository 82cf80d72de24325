import type { Rung } from './ladder';
import { QualitySearch } from './QualitySearch';
import type { Encoded, Encoder } from './types';

async function nextTrial<Result extends Encoded>(
  searches: QualitySearch<Result>[],
  correction?: number,
) {
  const atFloor = (search: QualitySearch<Result>) => ({
    search,
    quality: search.rung.minQuality,
  });
  const smallestSampled = searches.filter(search => search.estimator).pop();
  for (const search of searches) {
    const quality = await search.nextQuality(correction);
    if (quality !== null) {
      return { search, quality };
    }
    if (search.highestFit) {
      return null;
    }
    // Estimates that rule out every large size are worth one cheap check.
    if (search === smallestSampled && !correction) {
      return atFloor(search);
    }
  }
  // Estimates alone never declare a target out of reach.
  const search = searches
    .filter(({ lowestMiss, rung }) => lowestMiss?.quality !== rung.minQuality)
    .pop();
  return search && atFloor(search);
}

/**
 * The largest size on the ladder whose lowest quality fits, at the highest quality
 * that fits there; or the smallest result, when nothing does.
 *
 * Estimates choose what to encode, but only real bytes accept a result. Each
 * encode corrects the estimates, which can bring a larger size back into play.
 */
export async function searchSize<Result extends Encoded>(
  ladder: Rung[],
  maxBytes: number,
  encoder: Encoder<Result>,
): Promise<Result> {
  const searches = ladder.map(
    rung => new QualitySearch(rung, maxBytes, encoder),
  );
  const results: Result[] = [];
  let correction: number | undefined;
  for (let next = await nextTrial(searches); next;) {
    const trial = await next.search.encode(next.quality);
    results.push(trial.result);
    correction = trial.correction ?? correction;
    next = await nextTrial(searches, correction);
  }
  return (
    searches.find(search => search.highestFit)?.highestFit?.result ??
    results.reduce((smallest, result) =>
      result.bytes < smallest.bytes ? result : smallest,
    )
  );
}
