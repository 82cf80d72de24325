import { createImageEngine } from '../../src/engine/createImageEngine';
import type { Primitives } from '../../src/engine/primitives';
import type { Services } from '../../src/services/types';
import { browserPicker } from './browserPicker';
import { browserSaver } from './browserSaver';
import type { BrowserCache } from './imaging/BrowserCache';

export function browserServices(
  cache: BrowserCache,
  native: Primitives,
  { photosDenied = false, galleryDenied = false } = {},
): Services {
  let isRefused = photosDenied;
  let refusesWhenAsked = galleryDenied;

  return {
    engine: createImageEngine(native),
    files: {
      list: native.listFiles,
      move: native.moveFile,
      remove: native.removePath,
      displayUri: path => cache.address(path),
    },
    picker: browserPicker(cache),
    saver: browserSaver(cache, () => !(isRefused ||= refusesWhenAsked)),
    permissions: {
      isPhotoAccessRefused: async () => isRefused,
      // As if the user had allowed access in the system's settings, and come back.
      async openSettings() {
        isRefused = refusesWhenAsked = false;
        document.dispatchEvent(new Event('visibilitychange'));
      },
    },
    storage: {
      getItem: async key => localStorage.getItem(key),
      setMany: async entries =>
        Object.entries(entries).forEach(([key, value]) =>
          localStorage.setItem(key, value),
        ),
      removeItem: async key => localStorage.removeItem(key),
    },
    device: {
      coreCount: native.coreCount(),
      randomId: native.randomId,
      languages: () => [...navigator.languages],
      playHaptic: () => navigator.vibrate?.(10),
    },
  };
}
