import { expect } from '@playwright/test';
import { fixture, quadrants, SECRET } from '../fixtures/pictures';
import {
  exifOf,
  expectUprightQuadrants,
  open,
  pixelsOf,
} from '../support/inspect';
import { SUNSET } from '../support/samples';
import { test } from './engineTest';

const ROOMY = { maxBytes: 512_000 };

const secretsIn = (file: Buffer) =>
  file
    .toString('latin1')
    .match(new RegExp(`${SECRET} \\w+|Sample camera`, 'g'))
    ?.sort() ?? [];

for (const name of ['tagged.jpg', 'tagged.png', 'tagged.webp', 'tagged.heic']) {
  test(`nothing of ${name}'s metadata is left by default`, async ({
    engine,
  }) => {
    expect(secretsIn(fixture(name)).length).toBeGreaterThan(2);
    for (const format of ['jpg', 'png', 'webp', 'ico']) {
      expect(
        secretsIn((await engine.convert(fixture(name), { format })).file),
      ).toEqual([]);
    }
    expect(
      secretsIn((await engine.previewDecode(fixture(name), 500)).file),
    ).toEqual([]);
  });

  test(`Keep EXIF carries ${name}'s EXIF, made true of the output, and nothing else`, async ({
    engine,
  }) => {
    for (const format of ['jpg', 'png', 'webp']) {
      const { file, bytes } = await engine.resize(fixture(name), {
        width: 81,
        height: 50,
        fit: 'cover',
        format,
        quality: 95,
        keepExif: true,
      });
      expect(await exifOf(file)).toMatchObject({
        latitude: 46.45,
        Orientation: 1,
        ColorSpace: 1,
        ExifImageWidth: 81,
        ExifImageHeight: 50,
      });
      expect(secretsIn(file)).toEqual([`${SECRET} EXIF`, 'Sample camera']);
      expect(file.length).toBe(bytes);
      await expectUprightQuadrants(file);
    }
  });
}

for (const name of ['tagged.jpg', 'tagged.png', 'tagged.webp']) {
  test(`a skipped ${name} keeps only its pixels, orientation and colour profile`, async ({
    engine,
  }) => {
    const source = fixture(name);
    const { file, ...outcome } = await engine.compress(
      Buffer.concat([source, Buffer.from(`${SECRET} video`)]),
      ROOMY,
    );
    expect(outcome).toMatchObject({
      skipped: true,
      width: 160,
      height: 96,
      usage: { decodes: 0 },
    });
    expect(secretsIn(file)).toEqual([]);
    expect(await exifOf(file)).toEqual({ Orientation: 6 });
    expect((await open(file).metadata()).icc).toEqual(
      (await open(source).metadata()).icc,
    );
    expect((await pixelsOf(file)).equals(await pixelsOf(source))).toBe(true);
  });

  test(`a skipped ${name} keeps its EXIF when asked, but not the thumbnail`, async ({
    engine,
  }) => {
    const { file } = await engine.compress(fixture(name), {
      ...ROOMY,
      keepExif: true,
    });
    expect(await exifOf(file)).toMatchObject({
      latitude: 46.45,
      Orientation: 6,
    });
    expect(secretsIn(file)).toEqual([`${SECRET} EXIF`, 'Sample camera']);
  });
}

test('a skipped JPEG loses a comment between its scans, and a second picture after them', async ({
  engine,
}) => {
  const clean = await quadrants().jpeg({ progressive: true }).toBuffer();
  const lastScan = clean.lastIndexOf(Buffer.of(0xff, 0xda));
  const comment = Buffer.from(`\xff\xfe\x00\x12${SECRET} scan`, 'latin1');
  const source = Buffer.concat([
    clean.subarray(0, lastScan),
    comment,
    clean.subarray(lastScan),
    fixture('tagged.jpg'),
  ]);
  expect((await engine.compress(source, ROOMY)).file).toEqual(clean);
});

test('kept EXIF counts toward the target', async ({ engine }) => {
  const wordy = open(SUNSET)
    .resize(900)
    .withExif({ IFD0: { ImageDescription: 'x'.repeat(15_000) } })
    .jpeg({ quality: 95 })
    .toBuffer();
  const { file } = await engine.compress(wordy, {
    maxBytes: 50_000,
    keepExif: true,
  });
  expect((await exifOf(file)).ImageDescription).toHaveLength(15_000);
  expect(file.length).toBeLessThanOrEqual(50_000);
});
