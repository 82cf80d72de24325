import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/appContext';

/** Checked again whenever the user comes back, as from the system's settings. */
export function usePhotoAccessRefused(): boolean {
  const { permissions } = useServices();
  const [isRefused, setRefused] = useState(false);
  useEffect(() => {
    function check() {
      permissions
        .isPhotoAccessRefused()
        .then(setRefused, () => setRefused(false));
    }
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [permissions]);
  return isRefused;
}
