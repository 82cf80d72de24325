import { Animated, View } from 'react-native';
import { useEased } from '../hooks/useEased';
import { themedStyles } from '../theme';

const TRAVEL = 18;

/** Only the look of a switch: its whole row is the control. */
export function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  const translateX = useEased(on ? TRAVEL : 0);
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    width: 28 + TRAVEL,
    padding: 2,
    borderRadius: 14,
    backgroundColor: palette.outline,
  },
  on: { backgroundColor: palette.primary },
  knob: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: palette.knob,
    boxShadow: palette.knobShadow,
  },
}));
