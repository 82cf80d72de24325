import { toBase64 } from '../../../src/engine/containers/bytes';
import type { Primitives } from '../../../src/engine/primitives';
import { GRID } from '../colours';
import { expectEqual, expectRejections } from '../expect';
import fixtures from '../fixtures/fixtures.json';
import type { Checks, Lab } from '../Lab';
import { each } from './each';

const ONE_COLOUR = toBase64([0, 0, 0, 255]);
/** The spec names no code for a path that leads outside. */
const REFUSALS = ['SOURCE_MISSING', 'UNEXPECTED'] as const;

const callsThatRead = ({ native, folder }: Lab, path: string) => ({
  inspect: () => native.inspect(path),
  decode: () => native.decode(path, 0),
  fileSize: () => native.fileSize(path),
  readRange: () => native.readRange(path, 0, 1),
  findBytes: () => native.findBytes(path, btoa('a'), 0),
  assemble: () =>
    native.assemble(`${folder}/joined`, [{ path, offset: 0, length: 1 }]),
  moveFile: () => native.moveFile(path, `${folder}/moved`),
});

const callsThatEncode = (native: Primitives, bitmap: number, path: string) => ({
  encode: () => native.encode(bitmap, 'png', 100, path),
  encodeIndexed: () => native.encodeIndexed(bitmap, ONE_COLOUR, 1, path),
});

export const errors: Checks = {
  'a missing file is SOURCE_MISSING': lab =>
    expectRejections(['SOURCE_MISSING'], callsThatRead(lab, lab.path())),

  'a file that is no picture is UNSUPPORTED_SOURCE': async lab => {
    const path = await lab.write(btoa('Words, and no picture.'), 'text.jpg');
    await expectRejections(['UNSUPPORTED_SOURCE'], {
      inspect: () => lab.native.inspect(path),
      decode: () => lab.decode(path),
    });
  },

  // A codec may give up before or after it has taken the file for its own.
  ...each(
    ['jpg', 'png', 'webp', 'heic'],
    'a corrupt %s yields no picture',
    async (lab, format) => {
      const whole = atob(fixtures[`plain.${format}`]);
      const corrupt = whole.slice(0, 24).padEnd(whole.length, '\0');
      await expectRejections(['DAMAGED_SOURCE', 'UNSUPPORTED_SOURCE'], {
        decode: () => lab.open(btoa(corrupt)),
      });
    },
  ),

  'a range past the end is DAMAGED_SOURCE, and leaves no file': async lab => {
    const path = await lab.write(btoa('abc'));
    const parts = [{ base64: btoa('head') }, { path, offset: 1, length: 3 }];
    await expectRejections(['DAMAGED_SOURCE'], {
      assemble: () => lab.native.assemble(lab.path('out/file'), parts),
    });
    expectEqual(await lab.native.listFiles(lab.path('out')), []);
  },

  'a released bitmap can be released again, but not used': async lab => {
    const picture = await lab.paint(GRID);
    await lab.native.releaseBitmap(picture.bitmap);
    await lab.native.releaseBitmap(picture.bitmap);
    await expectRejections(['UNEXPECTED'], {
      ...callsThatEncode(lab.native, picture.bitmap, lab.path()),
      draw: () => lab.draw(picture, picture),
      isOpaque: () => lab.native.isOpaque(picture.bitmap),
      histogram: () => lab.histogram(picture),
    });
  },

  'nothing is read by a path that leaves the cache': async lab => {
    // Out of a phone's cache folder and back in, to a file that is there.
    const stray = `../snugshot/${await lab.write(fixtures['plain.png'])}`;
    await expectRejections(REFUSALS, {
      ...callsThatRead(lab, stray),
      listFiles: () => lab.native.listFiles(`../snugshot/${lab.folder}`),
    });
  },

  ...each(
    ['../stray', 'tmp/../../stray'],
    'nothing is written or removed at %s',
    async (lab, stray) => {
      const { bitmap } = await lab.paint(GRID);
      const file = await lab.write(btoa('a'));
      await expectRejections(REFUSALS, {
        ...callsThatEncode(lab.native, bitmap, stray),
        assemble: () => lab.native.assemble(stray, [{ base64: btoa('a') }]),
        moveFile: () => lab.native.moveFile(file, stray),
        removePath: () => lab.native.removePath(stray),
      });
    },
  ),
};
