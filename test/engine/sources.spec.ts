import { expect } from '@playwright/test';
import { crc32 } from 'node:zlib';
import {
  animation,
  CLEAR,
  fixture,
  GREEN,
  iconFile,
  quadrants,
  solid,
  WHITE,
} from '../fixtures/pictures';
import {
  expectPixel,
  expectUprightQuadrants,
  icoEntries,
  open,
  shapeOf,
} from '../support/inspect';
import { CANYON } from '../support/samples';
import { test } from './engineTest';

const PNG = { format: 'png' };

test('Display P3 keeps its colour in sRGB', async ({ engine }) => {
  const made = ['jpeg', 'png', 'webp'].map(format =>
    solid(64, 64, '#e61e28').withIccProfile('p3').toFormat(format).toBuffer(),
  );
  for (const source of [...made, fixture('display-p3.heic')]) {
    await expectPixel(
      (await engine.convert(source, PNG)).file,
      32,
      32,
      [230, 30, 40, 255],
    );
  }
});

test('CMYK, greyscale and 16-bit pictures look as they do elsewhere', async ({
  engine,
}) => {
  const teal = () => solid(64, 64, '#3a8f9a').removeAlpha();
  for (const picture of [
    teal().withIccProfile('cmyk').jpeg(),
    teal().toColourspace('b-w').jpeg(),
    teal().toColourspace('rgb16').png(),
  ]) {
    const source = await picture.toBuffer();
    const [r, g, b] = await open(source).toColourspace('srgb').raw().toBuffer();
    await expectPixel(
      (await engine.convert(source, PNG)).file,
      32,
      32,
      [r, g, b, 255],
      14,
    );
  }
});

test('a 10-bit HEIC of odd size converts whole', async ({ engine }) => {
  const { file } = await engine.convert(fixture('10-bit.heic'), {
    format: 'jpg',
  });
  expect(await shapeOf(file)).toBe('jpeg 161x97');
  await expectUprightQuadrants(file);
});

test('transparency survives in PNG and WebP, and lands on the background in JPG', async ({
  engine,
}) => {
  for (const source of [
    fixture('alpha.heic'),
    solid(64, 64, '#ff000080').webp().toBuffer(),
  ]) {
    const centre = async (options, colour) =>
      expectPixel((await engine.convert(source, options)).file, 32, 32, colour);
    await centre(PNG, [255, 0, 0, 128]);
    await centre({ format: 'webp', bgColor: '#0000ff' }, [255, 0, 0, 128]);
    await centre({ format: 'jpg' }, [255, 127, 127, 255]);
    await centre({ format: 'jpg', bgColor: '#00000000' }, [255, 127, 127, 255]);
    await centre({ format: 'jpg', bgColor: '#0000ff' }, [128, 0, 127, 255]);
  }
});

test('an animation gives its first frame, and says that it is one', async ({
  engine,
}) => {
  for (const source of [animation('gif'), animation('webp')]) {
    expect(await engine.probe(source)).toMatchObject({ animated: true });
    await expectUprightQuadrants((await engine.convert(source, PNG)).file);
  }
});

test('an ICO is read at its largest, deepest entry', async ({ engine }) => {
  const { file } = await engine.convert(iconFile(), PNG);
  expect(await shapeOf(file)).toBe('png 32x32');
  await expectPixel(file, 16, 16, GREEN);
});

test('an ICO has clear padding, and the chosen background behind the picture', async ({
  engine,
}) => {
  const wide = solid(512, 256, '#0000').png().toBuffer();
  for (const [bgColor, behind] of [
    [undefined, WHITE],
    ['#00000000', CLEAR],
  ] as const) {
    const entries = icoEntries(
      (
        await engine.convert(wide, {
          format: 'ico',
          icoSizes: [256, 16],
          bgColor,
        })
      ).file,
    );
    expect(await Promise.all(entries.map(shapeOf))).toEqual([
      'png 16x16',
      'png 256x256',
    ]);
    await expectPixel(entries[0], 8, 3, CLEAR);
    await expectPixel(entries[0], 8, 4, behind);
  }
});

test('a bad file is refused with its cause, without decoding', async ({
  engine,
}) => {
  const jpeg = await quadrants(800, 600).jpeg().toBuffer();
  const huge = await solid(8, 8, '#000').png().toBuffer();
  [16, 20].forEach(at => huge.writeUInt32BE(60_000, at));
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);
  const refused = [
    [Buffer.alloc(0), 'DAMAGED_SOURCE'],
    [jpeg.subarray(0, jpeg.length / 2), 'DAMAGED_SOURCE'],
    [huge, 'OUT_OF_MEMORY'],
    [solid(17_000, 40, '#0f0').png().toBuffer(), 'TOO_LARGE_FOR_FORMAT'],
  ];
  for (const [source, error] of refused) {
    expect(await engine.convert(source, { format: 'webp' })).toMatchObject({
      error,
      usage: { decodes: 0 },
    });
  }
  expect(
    await engine.convert(Buffer.from('%PDF-1.7 is no picture'), PNG),
  ).toMatchObject({ error: 'UNSUPPORTED_SOURCE' });
});

test('a 108 MP photo resizes, and converts at its full size', async ({
  engine,
}) => {
  const source = await open(await quadrants().png().toBuffer())
    .resize(12_000, 9000, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
  await expectUprightQuadrants(
    (
      await engine.resize(source, {
        width: 1200,
        height: 630,
        fit: 'cover',
        format: 'jpg',
      })
    ).file,
  );
  expect(
    await shapeOf((await engine.convert(source, { format: 'jpg' })).file),
  ).toBe('jpeg 12000x9000');
});

test.describe('on a lesser device', () => {
  test.use({ switches: 'heic=off&memory=32' });

  test('HEIC is unsupported', async ({ engine }) => {
    expect(await engine.probe(fixture('quadrants.heic'))).toMatchObject({
      format: 'heic',
    });
    expect(await engine.convert(fixture('quadrants.heic'), PNG)).toMatchObject({
      error: 'UNSUPPORTED_SOURCE',
    });
  });

  test('a photo too large for memory is refused undecoded, but still previews', async ({
    engine,
  }) => {
    expect(await engine.convert(CANYON, PNG)).toMatchObject({
      error: 'OUT_OF_MEMORY',
      usage: { decodes: 0 },
    });
    expect(await shapeOf((await engine.previewDecode(CANYON, 300)).file)).toBe(
      'jpeg 300x200',
    );
  });
});
