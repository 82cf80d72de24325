import { Animated, View } from 'react-native';
import { useEased } from '../../hooks/useEased';
import { themedStyles } from '../../theme';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: Props) {
  const styles = useStyles();
  const width = useEased(done).interpolate({
    inputRange: [0, total],
    outputRange: ['3%', '100%'],
  });
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { width }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: { marginTop: 12, borderRadius: 4, backgroundColor: palette.track },
  fill: { height: 8, borderRadius: 4, backgroundColor: palette.primary },
}));
