import NativeImaging from '../../../../modules/imaging/specs/NativeImaging';
import { requestPhotoAccess } from '../permissions';
import { saver } from '../saver';

jest.mock('../../../../modules/imaging/specs/NativeImaging', () => ({
  saveToGallery: jest.fn(),
  saveToFiles: jest.fn(),
  share: jest.fn(),
}));
jest.mock('../permissions', () => ({ requestPhotoAccess: jest.fn() }));

const native = jest.mocked(NativeImaging);

const PHOTO = {
  path: 'outputs/1/a.jpg',
  name: 'a.jpg',
  mimeType: 'image/jpeg',
};
const LOGO = { path: 'outputs/1/b.png', name: 'b.png', mimeType: 'image/png' };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(requestPhotoAccess).mockResolvedValue(true);
});

describe('saveToGallery', () => {
  it.each([
    ['a.png-convert.jpg', 'image/jpeg'],
    ['été #2.png', 'image/png'],
    ['a.webp', 'image/webp'],
    ['a.ico', 'image/x-icon'],
  ])('saves %s as %s', async (name, mimeType) => {
    const path = `outputs/1/${name}`;
    await saver.saveToGallery(path);

    expect(native.saveToGallery).toHaveBeenCalledWith(path, name, mimeType);
  });

  it('saves nothing once access is refused', async () => {
    jest.mocked(requestPhotoAccess).mockResolvedValue(false);

    await expect(saver.saveToGallery(PHOTO.path)).rejects.toMatchObject({
      code: 'PERMISSION_DENIED',
    });
    expect(native.saveToGallery).not.toHaveBeenCalled();
  });

  it("passes on the gallery's refusal of a format", async () => {
    const refusal = { code: 'GALLERY_REFUSED' };
    native.saveToGallery.mockRejectedValue(refusal);

    await expect(saver.saveToGallery('outputs/1/a.ico')).rejects.toBe(refusal);
  });
});

describe.each([
  {
    name: 'saveToFiles',
    call: () => saver.saveToFiles(PHOTO.path, 'other.jpg'),
    dialog: native.saveToFiles,
    sent: [{ ...PHOTO, name: 'other.jpg' }],
  },
  {
    name: 'saveToFolder',
    call: () => saver.saveToFolder([PHOTO.path, LOGO.path]),
    dialog: native.saveToFiles,
    sent: [PHOTO, LOGO],
  },
  {
    name: 'share',
    call: () => saver.share([PHOTO.path, LOGO.path]),
    dialog: native.share,
    sent: [PHOTO, LOGO],
  },
])('$name', ({ call, dialog, sent }) => {
  it('opens one dialog and asks for no access', async () => {
    dialog.mockResolvedValue(true);

    expect(await call()).toBe(true);
    expect(dialog.mock.calls).toEqual([[sent]]);
    expect(requestPhotoAccess).not.toHaveBeenCalled();
  });

  it('is false when dismissed', async () => {
    dialog.mockResolvedValue(false);

    expect(await call()).toBe(false);
  });

  it('passes on a failure', async () => {
    dialog.mockRejectedValue({ code: 'STORAGE_FULL' });

    await expect(call()).rejects.toEqual({ code: 'STORAGE_FULL' });
  });
});

it('hands on no file in a format that the app does not write', async () => {
  await expect(saver.share([PHOTO.path, 'jobs/1/a.heic'])).rejects.toThrow(
    "Not an output's name",
  );
  expect(native.share).not.toHaveBeenCalled();
});
