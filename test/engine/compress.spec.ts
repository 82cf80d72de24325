import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { psnr } from '../../dev/tools/psnr';
import { CLEAR, painted, quadrants, solid, WHITE } from '../fixtures/pictures';
import { expectPixel, open, pixelsOf, shapeOf } from '../support/inspect';
import {
  CANYON,
  LAKE_HEIC,
  LOGO,
  SCREENSHOT,
  SUNSET,
} from '../support/samples';
import { test } from './engineTest';

test('a photo meets and uses its target, from one decode and few encodes', async ({
  engine,
}) => {
  for (const options of [{}, { format: 'webp' }, { prefer: 'look' }]) {
    const { file, quality, warning, usage } = await engine.compress(SUNSET, {
      maxBytes: 204_800,
      ...options,
    });
    expect(file.length).toBeLessThanOrEqual(204_800);
    expect(file.length).toBeGreaterThan(180_000);
    expect(quality).toBeGreaterThanOrEqual(options.prefer ? 50 : 10);
    expect([warning, usage.decodes]).toEqual([undefined, 1]);
    expect(usage.fullEncodes).toBeLessThanOrEqual(4);
  }
});

test('a target out of reach keeps the smallest result, with a warning', async ({
  engine,
}) => {
  expect(await engine.compress(CANYON, { maxBytes: 1024 })).toMatchObject({
    width: 320,
    height: 213,
    quality: 10,
    warning: 'TARGET_MISSED',
  });
});

test('a HEIC under the target still becomes a smaller JPG to send', async ({
  engine,
}) => {
  const { file, skipped } = await engine.compress(LAKE_HEIC, {
    maxBytes: 20_000_000,
  });
  expect([await shapeOf(file), skipped]).toEqual(['jpeg 4032x3024', undefined]);
  expect(file.length).toBeLessThanOrEqual(readFileSync(LAKE_HEIC).length);
});

test('a format that cannot be kept becomes WebP if it has transparency', async ({
  engine,
}) => {
  const gif = open(SCREENSHOT)
    .resize(600, 600, { fit: 'contain', background: '#0000' })
    .gif()
    .toBuffer();
  const { file } = await engine.compress(gif, { maxBytes: 512_000 });
  expect(await shapeOf(file)).toBe('webp 600x600');
  await expectPixel(file, 0, 0, CLEAR);
});

test('a transparent picture compressed as JPEG lands on white', async ({
  engine,
}) => {
  await expectPixel(
    (await engine.compress(LOGO, { maxBytes: 20_000, format: 'jpg' })).file,
    0,
    0,
    WHITE,
  );
});

test('an output never grows: the source is kept, with the warning if it is over the target', async ({
  engine,
}) => {
  const lean = await quadrants(640, 480).webp({ lossless: true }).toBuffer();
  expect(
    await engine.compress(lean, { maxBytes: 512_000, format: 'jpg' }),
  ).toMatchObject({ skipped: true, format: 'webp', file: lean });
  expect(await engine.compress(lean, { maxBytes: 20 })).toMatchObject({
    skipped: true,
    warning: 'TARGET_MISSED',
    file: lean,
  });
});

test('a container that cannot be cleaned is never handed on', async ({
  engine,
}) => {
  expect(
    await engine.compress(solid(8, 8, '#f00').gif().toBuffer(), {
      maxBytes: 512_000,
    }),
  ).toMatchObject({ skipped: true, file: undefined });
});

test("a panorama past WebP's limit steps down until it fits the format", async ({
  engine,
}) => {
  const panorama = open(CANYON)
    .resize(17_000, 100, { fit: 'fill' })
    .jpeg({ quality: 100 })
    .toBuffer();
  expect(
    await shapeOf(
      (await engine.compress(panorama, { maxBytes: 204_800, format: 'webp' }))
        .file,
    ),
  ).toBe('webp 14450x85');
});

test('a long screenshot stays legible under Best look', async ({ engine }) => {
  const long = open(SCREENSHOT)
    .extend({ bottom: 5 * 2532, extendWith: 'repeat' })
    .jpeg({ quality: 95 })
    .toBuffer();
  const { width, bytes } = await engine.compress(long, {
    maxBytes: 204_800,
    prefer: 'look',
  });
  expect(width).toBe(845);
  expect(bytes).toBeLessThanOrEqual(204_800);
});

test.describe('a PNG that keeps its format', () => {
  for (const [colours, bitsPerSample] of [
    [2, 1],
    [4, 2],
    [16, 4],
    [256, 8],
  ]) {
    test(`is lossless with ${colours} colours`, async ({ engine }) => {
      const source = await painted(203, 101, (x, y) => {
        const shade = (x * x + 7 * x * y + y) % colours;
        return [shade, 255 - shade, (shade * 37) % 256, 255];
      })
        .png({ compressionLevel: 0 })
        .toBuffer();
      const { file } = await engine.compress(source, { maxBytes: 1024 });
      expect(await open(file).metadata()).toMatchObject({
        isPalette: true,
        bitsPerSample,
      });
      expect((await pixelsOf(file)).equals(await pixelsOf(source))).toBe(true);
    });
  }

  test("keeps a screenshot's flat colours and text exact, and suggests WebP when over", async ({
    engine,
  }) => {
    const source = readFileSync(SCREENSHOT);
    const { file, warning } = await engine.compress(source, {
      maxBytes: 102_400,
    });
    const [before, after] = await Promise.all([source, file].map(pixelsOf));
    const kept = new Map(
      [0xf2f2f7ff, 0xffffffff, 0x30a46cff, 0x1570c8ff, 0x1b1d22ff].map(
        colour => [colour, new Set()],
      ),
    );
    for (let at = 0; at < before.length; at += 4) {
      kept.get(before.readUInt32BE(at))?.add(after.readUInt32BE(at));
    }
    kept.forEach((became, colour) => expect([...became]).toEqual([colour]));
    expect(await psnr(source, file)).toBeGreaterThan(44);
    expect(file.length).toBeLessThan(source.length / 2);
    expect(warning).toBe('TRY_WEBP');
  });

  test('keeps an even, slight transparency', async ({ engine }) => {
    const source = open(CANYON).resize(300).ensureAlpha(0.95).png().toBuffer();
    const { channels } = await open(
      (await engine.compress(source, { maxBytes: 1024 })).file,
    ).stats();
    expect(channels[3]).toMatchObject({ min: 242, max: 242 });
  });

  test('keeps soft transparency, with clear pixels clear and solid ones solid', async ({
    engine,
  }) => {
    const alphaAt = (x: number) => Math.max(0, Math.min(255, x - 70));
    const source = await painted(400, 200, (x, y) => [
      y,
      90,
      x >> 1,
      alphaAt(x),
    ])
      .png({ compressionLevel: 0 })
      .toBuffer();
    const { file, warning } = await engine.compress(source, {
      maxBytes: 100_000,
    });
    const alphas = (await pixelsOf(file)).filter((_, i) => i % 4 === 3);
    expect(
      alphas.filter(
        (alpha, i) =>
          alphaAt(i % 400) % 255 === 0 && alpha !== alphaAt(i % 400),
      ),
    ).toHaveLength(0);
    expect(await psnr(source, file)).toBeGreaterThan(38);
    expect(warning).toBeUndefined();
  });
});
