import { bigEndian, toBase64 } from '../../../src/engine/containers/bytes';
import { indexedPngParts } from '../../../src/engine/containers/png';
import type { Pixels } from '../colours';
import { BLUE, CLEAR, GREEN, GRID, RED, WHITE, withAlpha } from '../colours';
import { expectEqual, expectPixels } from '../expect';
import type { Checks, Lab } from '../Lab';
import { each } from './each';

/** What a PNG shows whose pixel chunks `encodeIndexed` wrote. */
async function throughPalette(
  lab: Lab,
  pixels: Pixels,
  palette: number[],
  bitDepth = 8,
): Promise<Pixels> {
  const source = await lab.paint(pixels);
  const [path, png] = [lab.path(), lab.path()];
  const length = await lab.native.encodeIndexed(
    source.bitmap,
    toBase64(palette.flatMap(colour => bigEndian(colour, 4))),
    bitDepth,
    path,
  );
  await lab.native.assemble(
    png,
    indexedPngParts(source, palette, bitDepth, { path, offset: 0, length }),
  );
  return lab.pixels(await lab.decode(png));
}

export const palettes: Checks = {
  'every unseen pixel counts as one colour': async lab => {
    const picture = await lab.paint([
      [withAlpha(GREEN, 0), RED, withAlpha(BLUE, 0)],
    ]);
    expectEqual(await lab.histogram(picture), [
      [CLEAR, 2],
      [RED, 1],
    ]);
  },

  'a mask groups colours under their rounded mean': async lab => {
    const picture = await lab.paint([
      [0x102030ff, 0x14213fff, 0x14203fff, RED],
    ]);
    expectEqual(await lab.histogram(picture, { mask: 0xf0f0f0f0 }), [
      [0x13203aff, 3],
      [RED, 1],
    ]);
  },

  'short runs do not count, and a run ends with its row': async lab => {
    const picture = await lab.paint([
      [RED, RED, RED, BLUE, BLUE],
      [BLUE, BLUE, GREEN, RED, RED],
    ]);
    expectEqual(await lab.histogram(picture, { minRun: 3 }), [[RED, 3]]);
    expectEqual(await lab.histogram(picture, { minRun: 4 }), []);
  },

  'one group over the limit gives null': async lab => {
    const picture = await lab.paint(GRID);
    expectEqual((await lab.histogram(picture, { limit: 6 }))?.length, 6);
    expectEqual(await lab.histogram(picture, { limit: 5 }), null);
  },

  'sums that pass 32 bits still give the mean': async lab => {
    const size = { width: 4200, height: 4200 };
    const page = await lab.draw(await lab.paint([[WHITE]]), size);
    expectEqual(await lab.histogram(page), [[WHITE, 4200 ** 2]]);
  },

  ...each([1, 2, 4, 8], 'rows of %s-bit indices pack', async (lab, bits) => {
    const palette = Array.from(
      { length: 2 ** bits },
      (_, i) => i * 0x01010000 + 0xff,
    );
    // Nine across, so that a row ends inside a byte.
    const pixels = [0, 1, 2].map(y =>
      Array.from({ length: 9 }, (_, x) => palette[(31 * x + y) % 2 ** bits]!),
    );
    expectPixels(await throughPalette(lab, pixels, palette, bits), pixels);
  }),

  'a pixel takes the nearest entry, and the first of two': async lab => {
    const [dark, light] = [0x101010ff, 0x303030ff];
    const pixels = [[0x1f1f1fff, 0x202020ff, 0xd03030ff]];
    expectPixels(await throughPalette(lab, pixels, [RED, light, dark]), [
      [dark, light, RED],
    ]);
  },

  'nearness weighs a colour by its alpha': async lab => {
    const faint = [[withAlpha(WHITE, 8)]];
    const palette = [withAlpha(WHITE, 128), CLEAR];
    expectPixels(await throughPalette(lab, faint, palette), [[CLEAR]]);
  },
};
