import type { Size } from '../geometry';
import { longEdge, shortEdge, shrunkTo } from '../geometry';
import type { Preference } from '../types';

/** A size to try, and the lowest quality to accept before trying the next. */
export interface Rung {
  size: Size;
  minQuality: number;
}

export const MIN_QUALITY = 10;
export const MAX_QUALITY = 95;
/** Below this quality skies and skin show bands. */
export const BEST_LOOK_QUALITY = 50;
/** Below this short edge text and long screenshots stop being legible. */
const BEST_LOOK_SHORT_EDGE = 720;
const STEP = 0.85;
const MIN_LONG_EDGE = 320;

export function sizeLadder(source: Size, prefer: Preference): Rung[] {
  const ladder: Rung[] = [];
  for (
    let edge = longEdge(source);
    ;
    edge = Math.max(edge * STEP, MIN_LONG_EDGE)
  ) {
    const size = shrunkTo(source, edge);
    const mayShrinkForLook =
      prefer === 'look' && shortEdge(size) * STEP >= BEST_LOOK_SHORT_EDGE;
    ladder.push({
      size,
      minQuality: mayShrinkForLook ? BEST_LOOK_QUALITY : MIN_QUALITY,
    });
    if (longEdge(size) <= MIN_LONG_EDGE) {
      return ladder;
    }
  }
}
