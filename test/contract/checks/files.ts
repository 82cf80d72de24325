import { expectEqual, expectTrue } from '../expect';
import type { Checks, Lab } from '../Lab';

const EVERY_BYTE = String.fromCharCode(...Array(256).keys());

/** Each file under the lab's folder or a part of it, as `name: bytes`. */
async function listing(lab: Lab, folder = lab.folder) {
  const found = await lab.native.listFiles(folder);
  return found
    .map(({ path, bytes }) => `${path.slice(lab.path('').length)}: ${bytes}`)
    .sort();
}

export const files: Checks = {
  'every byte survives a write and a read': async lab => {
    const path = await lab.write(btoa(EVERY_BYTE));
    expectEqual(await lab.native.fileSize(path), 256);
    expectEqual(await lab.native.readRange(path, 0, 256), btoa(EVERY_BYTE));
  },

  "a range stops at the file's end": async lab => {
    const path = await lab.write(btoa('abcdef'));
    expectEqual(await lab.read(path, 1, 3), 'bcd');
    expectEqual(await lab.read(path, 4, 9), 'ef');
    expectEqual(await lab.read(path, 9, 9), '');
  },

  'a pattern is found from an offset on': async lab => {
    const path = await lab.write(btoa('aaab-aab'));
    const foundFrom = (offset: number) =>
      lab.native.findBytes(path, btoa('aab'), offset);
    const found = await Promise.all([0, 1, 2, 6, 99].map(foundFrom));
    expectEqual(found, [1, 1, 5, -1, -1]);
  },

  "a pattern is found across any buffer's edge": async lab => {
    const block = await lab.write(btoa('-'.repeat(2 ** 16)));
    const [filler, path] = [lab.path(), lab.path()];
    await lab.native.assemble(
      filler,
      Array(64).fill({ path: block, offset: 0, length: 2 ** 16 }),
    );
    for (let edge = 2 ** 12; edge <= 2 ** 22; edge *= 2) {
      await lab.native.assemble(path, [
        { path: filler, offset: 0, length: edge - 1 },
        { base64: btoa('end') },
      ]);
      expectEqual(await lab.native.findBytes(path, btoa('end'), 0), edge - 1);
    }
  },

  'parts are joined in order': async lab => {
    const source = await lab.write(btoa('abcdef'));
    const path = lab.path();
    const bytes = await lab.native.assemble(path, [
      { path: source, offset: 4, length: 2 },
      { base64: btoa('+') },
      { base64: '' },
      { path: source, offset: 0, length: 3 },
    ]);
    expectEqual(bytes, 6);
    expectEqual(await lab.read(path), 'ef+abc');
  },

  'a write replaces a longer file': async lab => {
    await lab.write(btoa('the first'), 'file');
    expectEqual(await lab.read(await lab.write(btoa('next'), 'file')), 'next');
  },

  'a name may hold spaces, signs and accents': async lab => {
    const name = 'été #1 100%25?.jpg';
    expectEqual(await lab.read(await lab.write(btoa('a'), name)), 'a');
    expectEqual(await listing(lab), [`${name}: 1`]);
  },

  'a listing has the files at any depth of one folder': async lab => {
    await lab.write(btoa('1'), 'a/one');
    await lab.write(btoa('22'), 'a/b/c/two');
    await lab.write(btoa('333'), 'ab/three');

    expectEqual(await listing(lab, lab.path('a')), [
      'a/b/c/two: 2',
      'a/one: 1',
    ]);
    expectEqual(await listing(lab, lab.path('missing')), []);
  },

  'the empty path lists the whole cache': async lab => {
    const written = await lab.write(btoa('1'));
    const all = await lab.native.listFiles('');
    expectTrue(
      all.some(({ path }) => path === written),
      `to find ${written}`,
    );
  },

  'a move makes its folders and replaces what was there': async lab => {
    const destination = lab.path('new/folder/file');
    await lab.native.moveFile(await lab.write(btoa('first')), destination);
    await lab.native.moveFile(await lab.write(btoa('next')), destination);

    expectEqual(await lab.read(destination), 'next');
    expectEqual(await listing(lab), ['new/folder/file: 4']);
  },

  'removal takes a file, a whole folder or nothing': async lab => {
    for (const name of ['file', 'a/b/deep', 'ab/kept']) {
      await lab.write(btoa('1'), name);
    }
    for (const name of ['file', 'a', 'missing']) {
      await lab.native.removePath(lab.path(name));
    }
    expectEqual(await listing(lab), ['ab/kept: 1']);
  },
};
