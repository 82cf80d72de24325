import { expect } from '@playwright/test';
import { psnr } from '../../dev/tools/psnr';
import {
  BLUE,
  CLEAR,
  fixture,
  GREEN,
  quadrants,
  RED,
  storedAs,
} from '../fixtures/pictures';
import { withTransform } from '../fixtures/withTransform';
import { bufferFile } from '../support/bufferFile';
import {
  expectPixel,
  expectUprightQuadrants,
  shapeOf,
} from '../support/inspect';
import { test } from './engineTest';

// Chromium orients JPEG and PNG itself, as iOS does. It leaves WebP to the engine, as Android leaves everything.
for (const format of ['jpeg', 'png', 'webp'] as const) {
  test(`all eight orientations of a ${format} come out upright`, async ({
    engine,
  }) => {
    for (let orientation = 1; orientation <= 8; orientation++) {
      const source = (await storedAs(orientation, 641, 385))
        .withMetadata({ orientation })
        .toFormat(format)
        .toBuffer();
      expect(await engine.probe(source)).toMatchObject({
        width: 641,
        height: 385,
      });

      const converted = await engine.convert(source, { format: 'png' });
      expect(await shapeOf(converted.file)).toBe('png 641x385');
      await expectUprightQuadrants(converted.file);
      await expectUprightQuadrants(
        (await engine.previewDecode(source, 64)).file,
      );

      const resized = fit =>
        engine.resize(source, { width: 40, height: 201, fit, format: 'png' });
      await expectUprightQuadrants((await resized('cover')).file);
      await expectUprightQuadrants((await resized('stretch')).file);
      const { file: padded } = await resized('contain');
      for (const [y, colour] of [
        [87, CLEAR],
        [88, RED],
        [111, BLUE],
        [112, CLEAR],
      ] as const) {
        await expectPixel(padded, 0, y, colour);
      }

      const corner = await engine.previewDecode(source, 64, {
        x: 600,
        y: 10,
        width: 30,
        height: 20,
      });
      expect(await shapeOf(corner.file)).toBe('png 30x20');
      await expectPixel(corner.file, 29, 19, GREEN);
    }
  });
}

test('the engine reads every HEIC turn and mirroring as libheif applies it', async ({
  engine,
}) => {
  for (const turns of [0, 1, 2, 3]) {
    const turned = withTransform(fixture('quadrants.heic'), 'irot', turns);
    for (const heic of [
      turned,
      withTransform(turned, 'imir', 0),
      withTransform(turned, 'imir', 1),
    ]) {
      const { orientation, info } = await bufferFile(heic).open();
      const { file } = await engine.convert(heic, { format: 'png' });
      expect(await shapeOf(file)).toBe(`png ${info.width}x${info.height}`);
      expect(
        await psnr(
          file,
          await quadrants().withMetadata({ orientation }).png().toBuffer(),
        ),
      ).toBeGreaterThan(28);
    }
  }
});

test('a limit on the long edge applies to a rotated photo as it is seen', async ({
  engine,
}) => {
  const portrait = (await storedAs(6, 1500, 3000))
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer();
  const { file } = await engine.compress(portrait, {
    maxLongEdge: 2048,
    format: 'webp',
  });
  expect(await shapeOf(file)).toBe('webp 1024x2048');
  await expectUprightQuadrants(file);
});

test('EXIF after the pixels of a PNG orients it too', async ({ engine }) => {
  const png = await (
    await storedAs(6)
  )
    .withMetadata({ orientation: 6 })
    .png()
    .toBuffer();
  const start = png.indexOf('eXIf') - 4;
  const end = start + png.readUInt32BE(start) + 12;
  const moved = Buffer.concat([
    png.subarray(0, start),
    png.subarray(end, -12),
    png.subarray(start, end),
    png.subarray(-12),
  ]);
  await expectUprightQuadrants(
    (await engine.convert(moved, { format: 'png' })).file,
  );
});
