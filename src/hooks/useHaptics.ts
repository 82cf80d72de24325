import { useCallback } from 'react';
import type { HapticCue } from '../services/types';
import { useServices, useStores } from './appContext';

export function useHaptics() {
  const { device } = useServices();
  const { prefs } = useStores();
  return useCallback(
    (cue: HapticCue) => {
      if (prefs.getState().haptics) {
        device.playHaptic(cue);
      }
    },
    [device, prefs],
  );
}
