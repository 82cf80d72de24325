import { CLEAR, filled, GREEN, RED, WHITE, withAlpha } from '../colours';
import { expectEqual, expectPixels, LOSSY, ROUNDING } from '../expect';
import type { Checks } from '../Lab';
import { each } from './each';

const HALF_RED = withAlpha(RED, 128);
const UNSEEN_GREEN = withAlpha(GREEN, 0);

export const alpha: Checks = {
  'a pixel is read straight, and as 0 when unseen': async lab => {
    const picture = await lab.paint([[HALF_RED, UNSEEN_GREEN]]);
    expectPixels(await lab.pixels(picture), [[HALF_RED, CLEAR]], ROUNDING);
  },

  'unseen pixels leave no fringe on their neighbours': async lab => {
    const source = await lab.paint([
      [WHITE, CLEAR, RED, UNSEEN_GREEN],
      [WHITE, CLEAR, RED, UNSEEN_GREEN],
    ]);
    const half = await lab.draw(source, { width: 2, height: 1 });
    expectPixels(
      await lab.pixels(half),
      [[withAlpha(WHITE, 128), HALF_RED]],
      ROUNDING,
    );
  },

  'the background shows through': async lab => {
    const source = await lab.paint([[RED, HALF_RED, UNSEEN_GREEN]]);
    const flat = await lab.draw(source, { ...source, background: WHITE });

    expectPixels(await lab.pixels(flat), [[RED, 0xef9393ff, WHITE]], ROUNDING);
    expectEqual(await lab.native.isOpaque(flat.bitmap), true);
  },

  'a background may be translucent': async lab => {
    const source = await lab.paint([[CLEAR]]);
    const drawn = await lab.draw(source, { ...source, background: HALF_RED });
    expectPixels(await lab.pixels(drawn), [[HALF_RED]], ROUNDING);
  },

  'opacity is judged by the pixels, down to the last': async lab => {
    const opaque = await lab.paint(filled(3, 3, RED));
    const nearly = await lab.paint([
      ...filled(3, 2, RED),
      [RED, RED, withAlpha(RED, 254)],
    ]);

    expectEqual(await lab.native.isOpaque(opaque.bitmap), true);
    expectEqual(await lab.native.isOpaque(nearly.bitmap), false);
  },

  ...each(['png', 'webp'], 'a %s keeps it, undarkened', async (lab, format) => {
    const bands = [HALF_RED, CLEAR].flatMap(colour => filled(16, 16, colour));
    const { path } = await lab.encode(await lab.paint(bands), format);
    expectPixels(
      await lab.pixels(await lab.decode(path), { width: 1, height: 2 }),
      [[HALF_RED], [CLEAR]],
      LOSSY,
    );
  }),
};
