import type { Rung } from './ladder';
import { QualitySearch } from './QualitySearch';
import type { Encoded, Encoder } from './types';

async function nextTrial<Result extends Encoded>(
  searches: QualitySearch<Result>[],
  correction: number,
) {
  for (const search of searches) {
    const quality = await search.nextQuality(correction);
    if (quality !== null) {
      return { search, quality };
    }
    if (search.highestFit) {
      return null;
    }
  }
  // Estimates alone never declare a target out of reach.
  const search = searches
    .filter(({ lowestMiss, rung }) => lowestMiss?.quality !== rung.minQuality)
    .pop();
  return search && { search, quality: search.rung.minQuality };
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
  for (let next = await nextTrial(searches, 1); next;) {
    const { result, correction } = await next.search.encode(next.quality);
    results.push(result);
    next = await nextTrial(searches, correction);
  }
  return (
    searches.find(search => search.highestFit)?.highestFit?.result ??
    results.reduce((smallest, result) =>
      result.bytes < smallest.bytes ? result : smallest,
    )
  );
}
