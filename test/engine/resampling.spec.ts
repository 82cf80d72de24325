import { expect } from '@playwright/test';
import { GREEN, painted, solid } from '../fixtures/pictures';
import { expectPixel, open, pixelsOf, shapeOf } from '../support/inspect';
import { test } from './engineTest';

const stretchTo = (width: number, height: number) => ({
  width,
  height,
  fit: 'stretch',
  format: 'png',
});

test('a one-pixel checkerboard shrinks to even grey', async ({ engine }) => {
  const board = painted(1501, 1501, (x, y) => [255 * ((x + y) % 2), 0, 0, 255])
    .png()
    .toBuffer();
  // The board's own deviation is 127, and a single bilinear pass leaves about 42.
  for (const [width, height, limit] of [
    [96, 96, 2],
    [490, 490, 2],
    [1400, 100, 3],
    [33, 3000, 3],
    [700, 700, 8],
    [1000, 1000, 10],
  ]) {
    const [{ mean, stdev }] = (
      await open(
        (await engine.resize(board, stretchTo(width, height))).file,
      ).stats()
    ).channels;
    expect(Math.abs(mean - 127.5)).toBeLessThan(3);
    expect(stdev, `${width}x${height}`).toBeLessThan(limit);
  }
});

test('a soft edge on transparent black gets no dark fringe', async ({
  engine,
}) => {
  const disc = painted(801, 801, (x, y) =>
    Math.hypot(x - 400, y - 400) < 300 ? [255, 255, 255, 255] : [0, 0, 0, 0],
  );
  const pixels = await pixelsOf(
    (await engine.resize(disc.png().toBuffer(), stretchTo(57, 57))).file,
  );
  const edge = pixels.filter(
    (_, i) => i % 4 === 0 && pixels[i + 3] > 16 && pixels[i + 3] < 240,
  );
  expect(edge.length).toBeGreaterThan(50);
  expect(Math.min(...edge)).toBeGreaterThan(250);
});

test('extreme shapes come out at the exact size, with Cover opaque to the last pixel', async ({
  engine,
}) => {
  const shapes = [
    [1, 1],
    [8192, 1],
    [3, 8191],
    [1001, 667],
  ];
  for (const [sourceWidth, sourceHeight] of shapes) {
    const source = solid(sourceWidth, sourceHeight, '#28c83c').png().toBuffer();
    for (const [width, height] of [...shapes, [16, 16]]) {
      for (const fit of ['cover', 'stretch']) {
        const { file } = await engine.resize(source, {
          width,
          height,
          fit,
          format: 'png',
        });
        expect(await shapeOf(file)).toBe(`png ${width}x${height}`);
        expect(
          (await open(file).stats()).isOpaque,
          `${sourceWidth}x${sourceHeight} ${fit} ${width}x${height}`,
        ).toBe(true);
      }
      const { file } = await engine.resize(source, {
        width,
        height,
        fit: 'contain',
        format: 'png',
      });
      await expectPixel(file, (width - 1) >> 1, (height - 1) >> 1, GREEN);
    }
  }
});
