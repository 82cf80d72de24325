import { GRID, withAlpha } from '../colours';
import {
  expectEqual,
  expectPixels,
  expectSize,
  expectTrue,
  LOSSY,
} from '../expect';
import fixtures from '../fixtures/fixtures.json';
import { PRIVATE_WORDS, TILES } from '../fixtures/tiles';
import type { Checks } from '../Lab';
import { each } from './each';

const FORMATS = ['jpg', 'png', 'webp'] as const;
const SIGNATURES = { jpg: /^ÿØÿ/, png: /^\x89PNG/, webp: /^RIFF.{4}WEBP/s };
const CAMERA_SIZE = { width: 4032, height: 3024 };

const NOISE = Array.from({ length: 64 }, (_row, y) =>
  Array.from({ length: 64 }, (_pixel, x) =>
    withAlpha(Math.imul((64 * y + x) ** 2, 0x9e3779b1) >>> 0, 255),
  ),
);

export const encoding: Checks = {
  ...each(FORMATS, 'a %s is one, of the size told', async (lab, format) => {
    const { path, bytes } = await lab.encode(await lab.paint(GRID), format);
    const head = await lab.read(path, 0, 12);

    expectTrue(SIGNATURES[format].test(head), `a ${format}, got ${head}`);
    expectEqual(await lab.native.fileSize(path), bytes);
  }),

  ...each(FORMATS, 'a 12 MP %s is written and read', async (lab, format) => {
    const tiles = await lab.open(fixtures['p3.png']);
    const { path } = await lab.encode(
      await lab.draw(tiles, CAMERA_SIZE),
      format,
    );
    const reread = await lab.decode(path);

    expectSize(reread, CAMERA_SIZE);
    expectPixels(await lab.pixels(reread, TILES), GRID, LOSSY);
  }),

  ...each(FORMATS, "a %s drops its source's metadata", async (lab, format) => {
    const source = await lab.write(fixtures['tagged.jpg']);
    const { path } = await lab.encode(await lab.decode(source), format);
    const holdsWords = async (file: string) =>
      (await lab.native.findBytes(file, btoa(PRIVATE_WORDS), 0)) >= 0;

    expectEqual(await holdsWords(source), true);
    expectEqual(await holdsWords(path), false);
  }),

  ...each(['jpg', 'webp'], 'a %s grows with quality', async (lab, format) => {
    const noise = await lab.paint(NOISE);
    let previous = 0;
    for (const quality of [1, 30, 60, 90, 100]) {
      const { bytes } = await lab.encode(noise, format, quality);
      expectTrue(
        bytes > previous,
        `over ${previous} at ${quality}, got ${bytes}`,
      );
      previous = bytes;
    }
  }),

  'a PNG is exact at any quality': async lab => {
    const { path } = await lab.encode(await lab.paint(GRID), 'png', 1);
    expectPixels(await lab.pixels(await lab.decode(path)), GRID);
  },

  'calls may overlap on one bitmap': async lab => {
    const noise = await lab.paint(NOISE);
    const large = await lab.draw(noise, { width: 512, height: 512 });
    const sizeAs = async (format: string) =>
      (await lab.encode(large, format)).bytes;
    const alone = [];
    for (const format of FORMATS) {
      alone.push(await sizeAs(format));
    }

    const together = await Promise.all([...FORMATS, ...FORMATS].map(sizeAs));
    expectEqual(together, [...alone, ...alone]);
  },
};
