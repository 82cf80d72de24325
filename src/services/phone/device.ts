import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import NativeImaging from '../../../modules/imaging/specs/NativeImaging';
import type { DeviceService } from '../types';

const HAPTICS = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const device: DeviceService = {
  coreCount: NativeImaging.coreCount(),
  randomId: () => NativeImaging.randomId(),
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  playHaptic: cue => trigger(HAPTICS[cue]),
};
