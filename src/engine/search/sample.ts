import type { Size } from '../geometry';
import { area, clamp, shortEdge, stretched } from '../geometry';
import type { Layout } from '../Workspace';

/** Both codecs work in blocks of this side, so a patch on their grid costs what it would in place. */
const BLOCK = 16;
/** Square, because WebP predicts a block from the ones above it as well as beside it. */
const PATCH = 64;
const SAMPLE_PIXELS = 400_000;
const MAX_SHARE_OF_PICTURE = 1 / 4;
/** With fewer patches a sample is too noisy to save any encodes. */
const MIN_PATCHES = 32;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

function patchStart(share: number, length: number): number {
  const block = Math.round((share * length - PATCH / 2) / BLOCK);
  return BLOCK * clamp(block, 0, Math.floor((length - PATCH) / BLOCK));
}

/**
 * Patches from all over the source as it looks at `size`, stacked into one narrow
 * picture. Null when the picture is too small to be worth sampling.
 */
export function sampleLayout(source: Size, size: Size): Layout | null {
  const count = Math.floor(
    Math.min(SAMPLE_PIXELS, area(size) * MAX_SHARE_OF_PICTURE) / PATCH ** 2,
  );
  if (count < MIN_PATCHES || shortEdge(size) < PATCH) {
    return null;
  }
  const patch = { width: PATCH, height: PATCH };
  const placements = Array.from({ length: count }, (_, index) => {
    // A Fibonacci lattice: even in both directions, and in step with no pattern.
    const x = patchStart(((index + 0.5) * GOLDEN_RATIO) % 1, size.width);
    const y = patchStart((index + 0.5) / count, size.height);
    return {
      from: stretched(
        { x, y, ...patch },
        source.width / size.width,
        source.height / size.height,
      ),
      to: { x: 0, y: index * PATCH, ...patch },
    };
  });
  return { size: { width: PATCH, height: count * PATCH }, placements };
}
