import { fileURLToPath } from 'node:url';
import NativeImaging from '../../../../modules/imaging/specs/NativeImaging';
import { files } from '../files';

jest.mock('../../../../modules/imaging/specs/NativeImaging', () => ({
  cacheUri: () => 'file:///app%20cache/snugshot/',
  listFiles: async (folder: string) => [{ path: `${folder}/a.jpg`, bytes: 3 }],
  moveFile: jest.fn(),
  removePath: jest.fn(),
}));

it('lists, moves and removes through the native module', async () => {
  await files.move('tmp/a', 'jobs/1/a');
  await files.remove('staging');

  expect(await files.list('tmp')).toEqual([{ path: 'tmp/a.jpg', bytes: 3 }]);
  expect(NativeImaging.moveFile).toHaveBeenCalledWith('tmp/a', 'jobs/1/a');
  expect(NativeImaging.removePath).toHaveBeenCalledWith('staging');
});

describe('displayUri', () => {
  it.each([
    'two words.jpg',
    '#1?.png',
    '100%.webp',
    '%2e%2e',
    'été 日本 📷.ico',
  ])('leads back to the file %s', name => {
    const uri = files.displayUri(`outputs/1/${name}`);

    expect(uri).toMatch(/^file:[\w/.%]+$/);
    expect(fileURLToPath(uri)).toBe(`/app cache/snugshot/outputs/1/${name}`);
  });

  it.each([
    'https://example.invalid/a.jpg',
    '//example.invalid/a.jpg',
    'content://media/1',
    '/sdcard/a.jpg',
    'outputs/../../a.jpg',
    '',
  ])('refuses "%s"', path => {
    expect(() => files.displayUri(path)).toThrow('Not a path in the cache');
  });
});
