import { Platform } from 'react-native';
import type { PermissionStatus } from 'react-native-permissions';
import { check, openSettings, request } from 'react-native-permissions';
import { permissions, requestPhotoAccess } from '../permissions';
import { storage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const systemReports = (status: PermissionStatus) =>
  jest.mocked(check).mockResolvedValue(status);

function askAndHear(answer: PermissionStatus) {
  jest.mocked(request).mockResolvedValue(answer);
  return requestPhotoAccess();
}

beforeEach(async () => {
  jest.clearAllMocks();
  await storage.removeItem('photoAccessRefused');
  systemReports('denied');
});

describe('on iOS', () => {
  beforeEach(() => {
    Object.assign(Platform, { OS: 'ios', Version: '18.0' });
  });

  it.each([
    ['granted', true],
    ['limited', true],
    ['blocked', false],
    ['unavailable', false],
  ] as const)('asks only to add, and takes %s as %s', async (answer, may) => {
    expect(await askAndHear(answer)).toBe(may);
    expect(request).toHaveBeenCalledWith(
      'ios.permission.PHOTO_LIBRARY_ADD_ONLY',
    );
  });

  it.each([
    ['denied', false],
    ['granted', false],
    ['blocked', true],
    ['unavailable', true],
  ] as const)('tells without asking if %s is a refusal', async (status, is) => {
    systemReports(status);

    expect(await permissions.isPhotoAccessRefused()).toBe(is);
    expect(request).not.toHaveBeenCalled();
  });
});

describe('on Android 9', () => {
  beforeEach(() => {
    Object.assign(Platform, { OS: 'android', Version: 28 });
  });

  it('is not refused before the first save', async () => {
    expect(await permissions.isPhotoAccessRefused()).toBe(false);
    expect(request).not.toHaveBeenCalled();
  });

  it('asks for storage', async () => {
    expect(await askAndHear('granted')).toBe(true);
    expect(request).toHaveBeenCalledWith(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
  });

  it.each(['denied', 'blocked'] as const)('remembers %s', async answer => {
    expect(await askAndHear(answer)).toBe(false);
    expect(await permissions.isPhotoAccessRefused()).toBe(true);
  });

  it('forgets a refusal once a later request is granted', async () => {
    await askAndHear('denied');
    await askAndHear('granted');

    expect(await permissions.isPhotoAccessRefused()).toBe(false);
  });

  it('forgets a refusal once access is granted in Settings', async () => {
    await askAndHear('blocked');

    systemReports('granted');
    expect(await permissions.isPhotoAccessRefused()).toBe(false);
    systemReports('denied');
    expect(await permissions.isPhotoAccessRefused()).toBe(false);
  });

  it('answers even when storage fails', async () => {
    jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error());
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error());

    expect(await askAndHear('granted')).toBe(true);
    expect(await permissions.isPhotoAccessRefused()).toBe(false);
  });

  it('has one request open at a time', async () => {
    let isOpen = false;
    jest.mocked(request).mockImplementation(async () => {
      if (isOpen) {
        return 'blocked';
      }
      isOpen = true;
      await new Promise(resolve => setTimeout(resolve));
      isOpen = false;
      return 'granted';
    });

    expect(
      await Promise.all([requestPhotoAccess(), requestPhotoAccess()]),
    ).toEqual([true, true]);
  });
});

it('needs no permission from Android 10 on', async () => {
  Object.assign(Platform, { OS: 'android', Version: 29 });

  expect(await requestPhotoAccess()).toBe(true);
  expect(await permissions.isPhotoAccessRefused()).toBe(false);
  expect(request).not.toHaveBeenCalled();
});

it("opens the app's page in the system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
