import { NativeModules, Platform, TurboModuleRegistry } from 'react-native';
import NativeImaging from '../../../../modules/imaging/specs/NativeImaging';
import { errorCodeOf } from '../../../engine/errors';
import type { PickedImage } from '../../types';
import { picker } from '../picker';

// Both libraries run for real, so their defaults are among the options checked.
jest.mock('react-native', () => {
  const documents = { pick: jest.fn(), keepLocalCopy: jest.fn() };
  return {
    Platform: {
      OS: 'android',
      select: (choices: { android: unknown }) => choices.android,
    },
    NativeModules: { ImagePicker: { launchImageLibrary: jest.fn() } },
    TurboModuleRegistry: { getEnforcing: () => documents },
  };
});
jest.mock('../../../../modules/imaging/specs/NativeImaging', () => ({
  adoptPickedFile: jest.fn(),
  sweepPickedFiles: jest.fn(),
}));

const adopt = jest.mocked(NativeImaging.adoptPickedFile);

const namesOf = (images: PickedImage[]) => images.map(({ name }) => name);

const copyAll = (images: PickedImage[]) =>
  Promise.all(
    images.map((image, index) =>
      image.copyTo(`staging/${index}`).then(() => 'copied', errorCodeOf),
    ),
  );

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
});

describe('picking photos', () => {
  const launch: jest.Mock = NativeModules.ImagePicker.launchImageLibrary;

  function pickPhotos(response: object) {
    launch.mockImplementation((_options, answer) => answer(response));
    return picker.pick('photos', 12);
  }

  it('asks for untouched bytes, and nothing that needs a permission', async () => {
    await pickPhotos({ didCancel: true });

    expect(launch.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 12,
      assetRepresentationMode: 'current',
      quality: 1,
      maxWidth: 0,
      maxHeight: 0,
      includeBase64: false,
      includeExtra: false,
    });
  });

  it("keeps names and order, and adopts the library's copies on demand", async () => {
    const images = await pickPhotos({
      assets: [
        { uri: 'file:///tmp/1', fileName: 'z.heic', originalPath: '/dcim/z' },
        { uri: 'file:///tmp/2' },
      ],
    });
    expect(namesOf(images)).toEqual(['z.heic', 'image']);
    expect(adopt).not.toHaveBeenCalled();

    await copyAll(images);
    expect(adopt.mock.calls).toEqual([
      ['file:///tmp/1', 'staging/0'],
      ['file:///tmp/2', 'staging/1'],
    ]);
  });

  it('fails only the photo that could not be read', async () => {
    const images = await pickPhotos({
      assets: [
        { fileName: 'in the cloud' },
        { copyError: 'write failed: ENOSPC' },
        { uri: 'file:///tmp/2' },
      ],
    });

    expect(await copyAll(images)).toEqual([
      'SOURCE_MISSING',
      'STORAGE_FULL',
      'copied',
    ]);
  });

  it('yields nothing when dismissed', async () => {
    expect(await pickPhotos({ didCancel: true })).toEqual([]);
  });

  it.each([
    ['permission', 'PERMISSION_DENIED'],
    ['others', 'UNEXPECTED'],
  ])('rejects the error "%s" as %s', async (errorCode, code) => {
    await expect(pickPhotos({ errorCode })).rejects.toMatchObject({ code });
  });
});

describe('picking files', () => {
  const system = TurboModuleRegistry.getEnforcing('RNDocumentPicker') as Record<
    'pick' | 'keepLocalCopy',
    jest.Mock
  >;

  function pickFiles(...names: (string | null)[]) {
    system.pick.mockResolvedValue(
      names.map((name, index) => ({
        name,
        uri: `content://files/${index}`,
        nativeType: 'image/png',
      })),
    );
    return picker.pick('files', 12);
  }

  const nextCopy = (result: object) =>
    system.keepLocalCopy.mockResolvedValueOnce([result]);

  it.each([
    ['android', 'open'],
    ['ios', 'import'],
  ] as const)('on %s uses the mode %s', async (os, mode) => {
    Platform.OS = os;
    await pickFiles('a.ico');

    expect(system.pick.mock.calls[0][0]).toMatchObject({ mode });
  });

  it('offers any number of images', async () => {
    await pickFiles('a.ico');

    expect(system.pick.mock.calls[0][0]).toMatchObject({
      type: ['image/*'],
      allowMultiSelection: true,
    });
  });

  it('answers with names in order, before it copies anything', async () => {
    const images = await pickFiles('z.ico', null, 'a.png');

    expect(namesOf(images)).toEqual(['z.ico', 'image', 'a.png']);
    expect(system.keepLocalCopy).not.toHaveBeenCalled();
  });

  it('copies each file by itself, under a name that cannot stray', async () => {
    nextCopy({ status: 'success', localUri: 'file:///cache/1/picked' });
    nextCopy({ status: 'success', localUri: 'file:///cache/2/picked' });
    await copyAll(await pickFiles('../1/2.png', '../1/2.png'));

    expect(system.keepLocalCopy.mock.calls.flat()).toEqual(
      ['content://files/0', 'content://files/1'].map(uri => ({
        files: [{ uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
      })),
    );
    expect(adopt.mock.calls).toEqual([
      ['file:///cache/1/picked', 'staging/0'],
      ['file:///cache/2/picked', 'staging/1'],
    ]);
  });

  it.each([
    ['No input stream was found for the source file', 'SOURCE_MISSING'],
    ['write failed: ENOSPC (No space left on device)', 'STORAGE_FULL'],
  ])('fails only the file whose copy says "%s"', async (copyError, code) => {
    nextCopy({ status: 'error', copyError });
    nextCopy({ status: 'success', localUri: 'file:///cache/2/picked' });
    const images = await pickFiles('a.png', 'b.png');

    expect(await copyAll(images)).toEqual([code, 'copied']);
  });

  it('yields nothing when dismissed', async () => {
    system.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.pick('files', 12)).toEqual([]);
  });

  it('passes on any other failure', async () => {
    const busy = { code: 'ASYNC_OP_IN_PROGRESS' };
    system.pick.mockRejectedValue(busy);

    await expect(picker.pick('files', 12)).rejects.toBe(busy);
  });
});

it('sweeps through the native module', async () => {
  await picker.sweep();

  expect(NativeImaging.sweepPickedFiles).toHaveBeenCalledTimes(1);
});
