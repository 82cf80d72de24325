import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { PermissionStatus } from 'react-native-permissions';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type { PermissionService } from '../types';
import { storage } from './storage';

const ANDROID_9 = 28;
const REFUSAL_KEY = 'photoAccessRefused';

interface PhotoAccess {
  /** Asks if the system still lets us, and tells whether access is granted. */
  request(): Promise<boolean>;
  isRefused(): Promise<boolean>;
}

const isGranted = (status: PermissionStatus) =>
  status === 'granted' || status === 'limited';

const addOnlyAccess: PhotoAccess = {
  request: async () =>
    isGranted(await request(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY)),

  async isRefused() {
    const status = await check(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY);
    // `denied` is the library's word for not asked yet.
    return !isGranted(status) && status !== 'denied';
  },
};

async function remember(granted: boolean) {
  // Losing this note costs a hint on the Picker, which is not worth a save.
  await Promise.allSettled([
    granted
      ? storage.removeItem(REFUSAL_KEY)
      : storage.setMany({ [REFUSAL_KEY]: 'true' }),
  ]);
}

/** Android tells a refusal only to the request that met it, so we note it down. */
const storageAccess: PhotoAccess = {
  async request() {
    const status = await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
    await remember(isGranted(status));
    return isGranted(status);
  },

  async isRefused() {
    if (isGranted(await check(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE))) {
      await remember(true);
      return false;
    }
    return storage.getItem(REFUSAL_KEY).then(Boolean, () => false);
  },
};

const freeAccess: PhotoAccess = {
  request: async () => true,
  isRefused: async () => false,
};

function photoAccess(): PhotoAccess {
  if (Platform.OS !== 'android') {
    return addOnlyAccess;
  }
  return Platform.Version <= ANDROID_9 ? storageAccess : freeAccess;
}

// Android refuses a request, unseen, while another one is open.
const inTurn = pLimit(1);

/** Whether the app may add to the gallery, after asking if it has to. */
export const requestPhotoAccess = () => inTurn(() => photoAccess().request());

export const permissions: PermissionService = {
  isPhotoAccessRefused: () => photoAccess().isRefused(),
  openSettings: () => openSettings('application'),
};
