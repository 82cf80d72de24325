/** @jest-environment node */
import fc from 'fast-check';
import {
  animation,
  fixture,
  iconFile,
  quadrants,
} from '../../../../test/fixtures/pictures';
import { withTransform } from '../../../../test/fixtures/withTransform';
import { bufferFile } from '../../../../test/support/bufferFile';
import { errorCodeOf } from '../../errors';
import { carriedExif } from '../exif';

const FILES = {
  jpeg: () => fixture('tagged.jpg'),
  'progressive jpeg': () => quadrants().jpeg({ progressive: true }).toBuffer(),
  png: () => fixture('tagged.png'),
  webp: () => fixture('tagged.webp'),
  'lossless webp': () => quadrants().webp({ lossless: true }).toBuffer(),
  'animated webp': () => animation('webp'),
  heic: () =>
    withTransform(
      withTransform(fixture('quadrants.heic'), 'irot', 1),
      'imir',
      1,
    ),
  'heic with exif': () => fixture('tagged.heic'),
  'tiled heic': () => fixture('10-bit.heic'),
  ico: () => iconFile(),
  gif: () => animation('gif'),
  tiff: () => quadrants(8, 8).tiff().toBuffer(),
};

const EXPLAINED = ['DAMAGED_SOURCE', 'UNSUPPORTED_SOURCE', 'OUT_OF_MEMORY'];

async function parseEverything(bytes: Buffer) {
  const { open, assemble, usage } = bufferFile(bytes);
  try {
    const { file, exif, info, rewrite } = await open();
    const carried =
      exif && (await carriedExif(file, exif, { ...info, orientation: 1 }));
    return {
      usage,
      rewritten: assemble((await rewrite?.(carried)) ?? []).length,
    };
  } catch (error) {
    if (!EXPLAINED.includes(errorCodeOf(error))) {
      throw error;
    }
    return { usage, rewritten: 0 };
  }
}

test.each(Object.keys(FILES))(
  'a cut or scrambled %s ends in a result or a coded error, cheaply',
  async name => {
    const original = await FILES[name]();
    const byte = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0xff), fc.nat(0xff));
    const edits = fc.array(
      fc.tuple(
        fc.nat(original.length - 1),
        byte,
        fc.integer({ min: 1, max: 4 }),
      ),
      { maxLength: 6 },
    );
    const cut = fc.option(fc.nat(original.length), { freq: 2, nil: undefined });

    await fc.assert(
      fc.asyncProperty(edits, cut, async (changes, length) => {
        const bytes = Buffer.from(original);
        changes.forEach(([at, value, run]) =>
          bytes.fill(value, at, Math.min(at + run, bytes.length)),
        );
        const { usage, rewritten } = await parseEverything(
          bytes.subarray(0, length),
        );
        expect(usage.calls).toBeLessThan(300);
        expect(usage.bytesRead).toBeLessThan(500_000);
        expect(rewritten).toBeLessThan(original.length + 65_536);
      }),
      { numRuns: 1500 },
    );
  },
);
