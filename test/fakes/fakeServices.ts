import { randomUUID } from 'node:crypto';
import type { FakeImage } from './FakeFiles';
import { FakeFiles } from './FakeFiles';
import { FakeImageEngine } from './FakeImageEngine';
import { FakeSaveService } from './FakeSaveService';

export function fakeServices(stored: Record<string, string> = {}) {
  const files = new FakeFiles();
  const picker = {
    /** What the user picks next. */
    images: [] as FakeImage[],
    pick: jest.fn(async () =>
      picker.images.map(image => ({
        name: image.name,
        copyTo: async path => {
          files.images.set(path, image);
        },
      })),
    ),
    sweep: jest.fn(async () => {}),
  };
  return {
    files,
    picker,
    engine: new FakeImageEngine(files),
    saver: new FakeSaveService(),
    permissions: {
      isPhotoAccessRefused: jest.fn(async () => false),
      openSettings: jest.fn(async () => {}),
    },
    storage: {
      stored,
      getItem: jest.fn(async key => stored[key] ?? null),
      setMany: jest.fn(async entries => {
        Object.assign(stored, entries);
      }),
      removeItem: jest.fn(async key => {
        delete stored[key];
      }),
    },
    device: {
      coreCount: 2,
      randomId: () => randomUUID(),
      languages: jest.fn(() => ['en-US']),
      playHaptic: jest.fn(),
    },
  };
}

export type FakeServices = ReturnType<typeof fakeServices>;
