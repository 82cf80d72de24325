import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { trigger } from 'react-native-haptic-feedback';
import NativeImaging from '../../../../modules/imaging/specs/NativeImaging';
import { createPhoneServices } from '../createPhoneServices';

jest.mock('../../../../modules/imaging/specs/NativeImaging', () => ({
  cacheUri: () => 'file:///cache/',
  coreCount: () => 6,
  randomId: () => 'an id',
  fileSize: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-US' }],
}));
jest.mock('react-native-permissions', () => ({}));

const { device, engine, storage } = createPhoneServices();

it('runs the engine on the native module', async () => {
  const missing = { code: 'SOURCE_MISSING' };
  jest.mocked(NativeImaging.fileSize).mockRejectedValue(missing);

  await expect(engine.probe('staging/a')).rejects.toBe(missing);
  expect(NativeImaging.fileSize).toHaveBeenCalledWith('staging/a');
});

it('keeps to the database that installed apps hold their history in', async () => {
  await storage.setMany({ jobs: '[]' });

  expect(await createAsyncStorage('snugshot').getItem('jobs')).toBe('[]');
});

describe('the device', () => {
  it('takes its cores and ids from the native module', () => {
    expect(device.coreCount).toBe(6);
    expect(device.randomId()).toBe('an id');
  });

  it('lists languages, the most wanted first', () => {
    expect(device.languages()).toEqual(['fr-CA', 'en-US']);
  });

  it.each([
    ['selection', 'selection'],
    ['success', 'notificationSuccess'],
    ['warning', 'notificationWarning'],
  ] as const)('plays %s as %s', (cue, type) => {
    device.playHaptic(cue);

    expect(trigger).toHaveBeenLastCalledWith(type);
  });
});
