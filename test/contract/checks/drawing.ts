import type { Orientation } from '../../../src/engine/orientation';
import {
  ORIENTATIONS,
  uprightSize,
  uprightTransform,
} from '../../../src/engine/orientation';
import type { Pixels } from '../colours';
import {
  BLACK,
  BLUE,
  filled,
  GREEN,
  GREY,
  GRID,
  PURPLE,
  RED,
  WHITE,
  YELLOW,
} from '../colours';
import { expectEqual, expectPixels, expectTrue, ROUNDING } from '../expect';
import type { Checks } from '../Lab';
import { each } from './each';

// prettier-ignore
const TURNED_GRIDS: Record<Orientation, Pixels> = {
  1: [[RED, GREEN, BLUE], [YELLOW, PURPLE, GREY]],
  2: [[BLUE, GREEN, RED], [GREY, PURPLE, YELLOW]],
  3: [[GREY, PURPLE, YELLOW], [BLUE, GREEN, RED]],
  4: [[YELLOW, PURPLE, GREY], [RED, GREEN, BLUE]],
  5: [[RED, YELLOW], [GREEN, PURPLE], [BLUE, GREY]],
  6: [[YELLOW, RED], [PURPLE, GREEN], [GREY, BLUE]],
  7: [[GREY, BLUE], [PURPLE, GREEN], [YELLOW, RED]],
  8: [[BLUE, GREY], [GREEN, PURPLE], [RED, YELLOW]],
};

const greys = (...rows: number[][]): Pixels =>
  rows.map(row => row.map(level => level * 0x01010100 + 0xff));

export const drawing: Checks = {
  'with no patches there is only the background': async lab => {
    const blank = await lab.draw(await lab.paint(GRID), {
      width: 5,
      height: 3,
      background: YELLOW,
      patches: [],
    });
    expectEqual(await lab.histogram(blank), [[YELLOW, 15]]);
  },

  'patches land where they are sent, from the top left': async lab => {
    const drawn = await lab.draw(await lab.paint(GRID), {
      width: 4,
      height: 3,
      background: WHITE,
      patches: [
        [1, 0, 2, 1, 0, 2, 2, 1],
        [0, 0, 1, 2, 3, 0, 1, 2],
      ],
    });
    expectPixels(await lab.pixels(drawn), [
      [WHITE, WHITE, WHITE, RED],
      [WHITE, WHITE, WHITE, YELLOW],
      [GREEN, BLUE, WHITE, WHITE],
    ]);
  },

  ...each(ORIENTATIONS, 'orientation %s is exact', async (lab, orientation) => {
    const source = await lab.paint(GRID);
    const size = uprightSize(source, orientation);
    const turned = await lab.draw(source, {
      ...size,
      transform: uprightTransform(size, orientation),
      patches: [[0, 0, 3, 2, 0, 0, 3, 2]],
    });
    expectPixels(await lab.pixels(turned), TURNED_GRIDS[orientation]);
  }),

  'the transform moves a patch after it has landed': async lab => {
    const drawn = await lab.draw(await lab.paint(GRID), {
      width: 2,
      height: 3,
      background: WHITE,
      transform: [0, 1, -1, 0, 2, 0],
      patches: [[0, 1, 2, 1, 1, 0, 2, 1]],
    });
    expectPixels(await lab.pixels(drawn), [
      [WHITE, WHITE],
      [WHITE, YELLOW],
      [WHITE, PURPLE],
    ]);
  },

  'halving averages each square of four pixels': async lab => {
    const source = await lab.paint(
      greys(
        [0, 240, 10, 20, 255, 255],
        [0, 0, 30, 60, 255, 255],
        [200, 200, 0, 0, 0, 100],
        [200, 40, 0, 0, 100, 0],
      ),
    );
    const half = await lab.draw(source, { width: 3, height: 2 });
    expectPixels(await lab.pixels(half), greys([60, 30, 255], [160, 0, 50]), 1);
  },

  'a source rectangle may start between pixels': async lab => {
    const drawn = await lab.draw(await lab.paint(greys([0, 200, 100])), {
      width: 2,
      height: 1,
      patches: [[0.5, 0, 2, 1, 0, 0, 2, 1]],
    });
    expectPixels(await lab.pixels(drawn), greys([100, 150]), ROUNDING);
  },

  'a fractional patch covers its pixels fully, and no others': async lab => {
    const drawn = await lab.draw(await lab.paint(filled(7, 5, RED)), {
      width: 11,
      height: 9,
      background: BLUE,
      patches: [[0.3, 0.6, 6.7, 3.9, 1, 1, 9, 7]],
    });
    expectEqual(await lab.histogram(drawn), [
      [RED, 63],
      [BLUE, 36],
    ]);
  },

  'enlarging blends pixels and repeats the outermost': async lab => {
    const drawn = await lab.draw(await lab.paint([[BLACK, WHITE]]), {
      width: 16,
      height: 8,
      background: RED,
    });
    const corners = [lab.pixelAt(drawn, 0, 0), lab.pixelAt(drawn, 15, 7)];
    const shades = (await lab.histogram(drawn))?.length ?? 0;

    expectPixels([await Promise.all(corners)], [[BLACK, WHITE]]);
    expectTrue(shades >= 8, `a ramp of at least 8 shades, got ${shades}`);
  },

  'a drawing outlives its source': async lab => {
    const source = await lab.paint(GRID);
    const copy = await lab.draw(source, source);
    await lab.native.releaseBitmap(source.bitmap);
    expectPixels(await lab.pixels(copy), GRID);
  },
};
