import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

const MOVING_ON = ['REPLACE', 'RESET'];

/** Calls back when the user goes back from this screen, but not when a job carries them on. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        ({ data }) => MOVING_ON.includes(data.action.type) || onLeave(),
      ),
    [navigation, onLeave],
  );
}
