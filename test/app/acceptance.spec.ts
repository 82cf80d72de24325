import { expect } from '@playwright/test';
import exifr from 'exifr';
import { existsSync, readFileSync } from 'node:fs';
import { psnr } from '../../dev/tools/psnr';
import { CLEAR, WHITE } from '../fixtures/pictures';
import {
  expectPixel,
  icoEntries,
  open,
  pixelsOf,
  shapeOf,
} from '../support/inspect';
import { CANYON, LAKE_HEIC, LOGO, SUNSET } from '../support/samples';
import { test } from './AppDriver';

test('acceptance 1: a fresh install opens all three tools offline', async ({
  app,
  context,
}) => {
  await app.open();
  await context.setOffline(true);
  await app.sees('Your processed images will appear here.');
  for (const tool of ['Convert', 'Resize', 'Compress']) {
    await app.tap(new RegExp(`^${tool}`));
    await app.sees(`${tool} · 0 of 50`);
    await app.tap('Back');
  }
});

test('acceptance 2: a 4032x3024 HEIC becomes a JPG in the gallery, offline', async ({
  app,
  context,
  page,
}) => {
  await app.open();
  await context.setOffline(true);
  await app.prepare('Convert', [LAKE_HEIC]);
  await expect(page.getByRole('slider', { name: 'Quality' })).toHaveAttribute(
    'aria-valuenow',
    '85',
  );
  await app.tap('Convert');
  const [{ name, bytes }] = await app.save('Save to gallery');
  await app.sees('In your gallery');
  expect([name, await shapeOf(bytes)]).toEqual([
    'lake-with-gps-convert.jpg',
    'jpeg 4032x3024',
  ]);
  // The sun, up on the right.
  await expectPixel(bytes, 2419, 816, [255, 253, 242, 255]);
});

test('acceptance 3: transparent areas become white in a JPG', async ({
  app,
}) => {
  await app.open();
  await app.run('Convert', [LOGO], 'JPG');
  const [{ bytes }] = await app.save('Save to files');
  await expectPixel(bytes, 20, 20, WHITE, 0);
  await expectPixel(bytes, 300, 700, [21, 112, 200, 255]);
});

test('acceptance 4: a logo becomes one ICO with three entries', async ({
  app,
}) => {
  await app.open();
  await app.run('Convert', [LOGO], 'ICO');
  const [{ name, bytes }] = await app.save('Save to files');
  expect(name).toBe('logo-convert.ico');
  expect(await Promise.all(icoEntries(bytes).map(shapeOf))).toEqual([
    'png 16x16',
    'png 32x32',
    'png 48x48',
  ]);
});

test('acceptance 5: a story with Cover is 1080x1920 with no padding', async ({
  app,
}) => {
  await app.open();
  await app.run('Resize', [CANYON], 'Instagram story', 'Cover');
  const [{ bytes }] = await app.save('Save to gallery');
  expect(await shapeOf(bytes)).toBe('jpeg 1080x1920');
  expect(
    await psnr(bytes, await open(CANYON).resize(1080, 1920).png().toBuffer()),
  ).toBeGreaterThan(28);
});

test('acceptance 6: a story with Contain has transparent bands above and below', async ({
  app,
}) => {
  await app.open();
  await app.run('Resize', [CANYON], 'Instagram story', 'Contain', 'PNG');
  const [{ bytes }] = await app.save('Save to gallery');
  expect(await shapeOf(bytes)).toBe('png 1080x1920');
  const alphas = (await pixelsOf(bytes)).filter((_, i) => i % 4 === 3);
  expect(
    Buffer.from(alphas).equals(
      Buffer.alloc(1080 * 1920).fill(255, 1080 * 600, 1080 * 1320),
    ),
  ).toBe(true);
  await expectPixel(bytes, 540, 599, CLEAR);
});

test('acceptance 7: a 6 MB JPEG fits Messaging, and Result shows the sizes and ratio', async ({
  app,
}) => {
  const photo = await open(SUNSET)
    .jpeg({ quality: 98, optimiseCoding: false })
    .toBuffer();
  expect(photo.length).toBeGreaterThan(5.5 * 2 ** 20);
  await app.open();
  await app.run('Compress', [['big.jpg', photo]], 'Messaging');
  const [{ bytes }] = await app.save('Share');
  expect(bytes.length).toBeLessThanOrEqual(204_800);
  await app.sees(
    `${(photo.length / 2 ** 20).toFixed(1)} MB → ${Math.round(bytes.length / 1024)} KB`,
  );
  await app.sees(`${(photo.length / bytes.length).toFixed(1)}× smaller`);
});

test('acceptance 8: an 80 KB JPEG is already optimised for Email', async ({
  app,
}) => {
  const photo = await open(CANYON).resize(880).jpeg({ quality: 85 }).toBuffer();
  expect(Math.abs(photo.length / 1024 - 80)).toBeLessThan(10);
  await app.open();
  await app.run('Compress', [['small.jpg', photo]], 'Email');
  await app.sees('Skipped');
  await app.sees('Already optimised');
  expect((await app.save('Save to files'))[0].bytes.equals(photo)).toBe(true);
});

test('acceptance 9: cancelling after 3 of 10 leaves 3 done and 7 skipped', async ({
  app,
}) => {
  await app.open();
  await app.prepare('Compress', Array(10).fill(CANYON));
  const openGate = await app.gateItemsFrom(3);
  await app.tap('Compress');
  await app.sees('3 of 10 done');
  await app.tap('Cancel');
  await openGate();

  await app.sees('Cancelled');
  await expect(app.text('Skipped')).toHaveCount(7);
  expect(await app.stored('jobs')).toMatchObject([{ status: 'cancelled' }]);
  const saved = await app.save('Save all to gallery', 3);
  expect(saved.map(({ name }) => name)).toEqual([
    'canyon-compress.jpg',
    'canyon-compress-2.jpg',
    'canyon-compress-3.jpg',
  ]);
  expect(await app.cachedFiles('outputs')).toHaveLength(3);
});

test('acceptance 10: a converted photo has no GPS tags', async ({ app }) => {
  expect(await exifr.gps(readFileSync(SUNSET))).toMatchObject({
    latitude: 46.45,
  });
  await app.open();
  await app.run('Convert', [SUNSET]);
  const [{ bytes }] = await app.save('Save to gallery');
  expect(await exifr.gps(bytes)).toBeUndefined();
  expect(await open(bytes).metadata()).not.toHaveProperty('exif');
});

test('acceptance 11: with photo access denied, the prompt shows and files still work', async ({
  app,
}) => {
  await app.open('photos=denied');
  await app.tap(/^Convert/);
  await app.sees('Allow photo access in Settings');
  await app.add([LOGO], 'Files');
  await app.sees('PNG · 1024×1024 · 31 KB');
  await expect(app.button('Next')).toBeEnabled();
  await app.tap('Open Settings');
  await expect(app.text('Allow photo access in Settings')).toBeHidden();
});

test('acceptance 12: swiping a job away deletes its cached outputs, not the saved copy', async ({
  app,
}) => {
  await app.open();
  await app.run('Convert', [LOGO]);
  const [saved] = await app.save('Save to gallery');
  await app.sees('In your gallery');
  await app.open();
  expect(await app.cachedFiles('outputs')).toHaveLength(1);

  await app.tap('History');
  await app.drag(app.text('Convert · 1 image'), -110);
  await app.tap('Delete Convert · 1 image');
  await app.sees('No jobs yet');
  await expect.poll(() => app.cachedFiles()).toEqual([]);
  expect(await app.stored('jobs')).toEqual([]);
  expect(existsSync(saved.path)).toBe(true);
});
