import { toByteArray } from 'base64-js';
import { viewOf } from '../containers/bytes';
import type { Primitives } from '../primitives';

/** `colour` is 0xRRGGBBAA. */
export interface Swatch {
  colour: number;
  count: number;
}

export interface Histogram {
  /** Every pixel that is not flat, in groups of close colours. */
  swatches: Swatch[];
  /** Whether each group is a single colour. */
  exact: boolean;
  /** The colours of backgrounds and text, which must not shift. */
  flat: Swatch[];
}

const EVERY_BIT = 0xffffffff;
/** From exact to three bits a channel, which cannot make more than 4,096 groups. */
const MASKS = [
  EVERY_BIT,
  0xfefefefe,
  0xfcfcfcfc,
  0xf8fcf8f8,
  0xf8f8f0f0,
  0xf0f0f0f0,
  0xe0e0e0e0,
];
const MAX_SWATCHES = 6000;
const FLAT_RUNS = [4, 16, 64];
const MAX_FLAT_COLOURS = 96;
/** A flat colour covers this share of the picture, or... */
const FLAT_SHARE_OF_PICTURE = 0.005;
/** ...stands out among its neighbours, as no one shade of a photo does. */
const FLAT_SHARE_OF_GROUP = 0.25;
const MIN_FLAT_SHARE = 0.0001;

function readSwatches(base64: string): Swatch[] {
  const view = viewOf(toByteArray(base64));
  return Array.from({ length: view.byteLength / 8 }, (_, i) => ({
    colour: view.getUint32(8 * i),
    count: view.getUint32(8 * i + 4),
  }));
}

export async function readHistogram(
  native: Primitives,
  bitmap: number,
): Promise<Histogram> {
  /** The first of the ever coarser counts that is short enough to cross the bridge. */
  async function firstThatFits(attempts: { mask: number; minRun: number }[]) {
    for (const { mask, minRun } of attempts) {
      const base64 = await native.histogram(bitmap, mask, minRun, MAX_SWATCHES);
      if (typeof base64 === 'string') {
        return { mask, swatches: readSwatches(base64) };
      }
    }
    return { mask: EVERY_BIT, swatches: [] };
  }

  const { mask, swatches } = await firstThatFits(
    MASKS.map(bits => ({ mask: bits, minRun: 1 })),
  );
  const runs = await firstThatFits(
    FLAT_RUNS.map(minRun => ({ mask: EVERY_BIT, minRun })),
  );

  const pixels = swatches.reduce((sum, { count }) => sum + count, 0);
  const groups = new Map(
    swatches.map(swatch => [swatch.colour & mask, swatch]),
  );
  const groupOf = (colour: number) =>
    groups.get(colour & mask) ?? { colour, count: 0 };
  const isFlat = ({ colour, count }: Swatch) =>
    count >= pixels * FLAT_SHARE_OF_PICTURE ||
    (count >= pixels * MIN_FLAT_SHARE &&
      count >= groupOf(colour).count * FLAT_SHARE_OF_GROUP);
  const flat = runs.swatches
    .filter(isFlat)
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_FLAT_COLOURS);
  // Flat colours get entries of their own, so they must not draw others to them.
  const exact = mask === EVERY_BIT;
  flat.forEach(
    ({ colour, count }) => (groupOf(colour).count -= exact ? Infinity : count),
  );
  return { swatches: swatches.filter(({ count }) => count > 0), exact, flat };
}
