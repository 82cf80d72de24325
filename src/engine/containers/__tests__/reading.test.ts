/** @jest-environment node */
import { readFileSync } from 'node:fs';
import {
  animation,
  fixture,
  iconFile,
  quadrants,
} from '../../../../test/fixtures/pictures';
import { bufferFile } from '../../../../test/support/bufferFile';
import {
  LAKE_HEIC,
  SCREENSHOT,
  SUNSET,
} from '../../../../test/support/samples';

test.each([
  [SUNSET, { format: 'jpg', width: 3024, height: 4032 }],
  [LAKE_HEIC, { format: 'heic', width: 4032, height: 3024 }],
  [SCREENSHOT, { format: 'png', width: 1170, height: 2532 }],
])(
  'a file of megabytes is read in a few small ranges (%#)',
  async (file, info) => {
    const { open, usage } = bufferFile(readFileSync(file));
    expect((await open()).info).toMatchObject(info);
    expect(usage.calls).toBeLessThan(16);
    expect(usage.bytesRead).toBeLessThan(64 * 1024);
  },
);

test.each([
  ['jpg', () => fixture('tagged.jpg')],
  ['png', () => fixture('tagged.png')],
  ['webp', () => quadrants().webp().toBuffer()],
  ['heic', () => fixture('quadrants.heic')],
  ['ico', iconFile],
  ['gif', () => quadrants().gif().toBuffer()],
])('a %s cut off anywhere is damaged', async (_, make) => {
  const whole = await make();
  for (let length = 48; length < whole.length - 1; length += 7) {
    await expect(
      bufferFile(whole.subarray(0, length)).open(),
    ).rejects.toMatchObject({ code: 'DAMAGED_SOURCE' });
  }
});

test.each(['gif', 'webp'] as const)(
  'a %s is animated only with a second frame',
  async format => {
    const isAnimated = async file =>
      (await bufferFile(await file).open()).info.animated;
    expect(await isAnimated(animation(format))).toBe(true);
    expect(await isAnimated(quadrants().toFormat(format).toBuffer())).toBe(
      false,
    );
  },
);

test('stray bytes between JPEG segments are passed over', async () => {
  const jpeg = fixture('tagged.jpg');
  const at = 4 + jpeg.readUInt16BE(4);
  const padded = Buffer.concat([
    jpeg.subarray(0, at),
    Buffer.of(0, 0, 7, 0xff, 0xff),
    jpeg.subarray(at),
  ]);
  expect(await bufferFile(padded).open()).toMatchObject({
    orientation: 6,
    info: { width: 160, height: 96 },
  });
});

test('broken EXIF does not cost the photo', async () => {
  const jpeg = fixture('tagged.jpg');
  jpeg.writeUInt32BE(0x7fffff7f, jpeg.indexOf('Exif') + 10);
  expect(await bufferFile(jpeg).open()).toMatchObject({
    orientation: 1,
    info: { format: 'jpg' },
  });
});
