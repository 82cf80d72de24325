import { View } from 'react-native';
import { useIsNarrow } from '../hooks/screenRoom';
import { metrics, themedStyles } from '../theme';
import { Choice } from './Choice';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  labelOf(value: NoInfer<Value>): string;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  label,
  values,
  value,
  labelOf,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const wraps = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map(option => {
        const checked = option === value;
        return (
          <Choice
            key={option}
            checked={checked}
            onPress={() => onChange(option)}
            style={wraps ? styles.natural : styles.equal}
          >
            <View style={[styles.segment, checked && styles.checked]}>
              <Text
                variant={checked ? 'strong' : 'medium'}
                muted={!checked}
                centred
              >
                {labelOf(option)}
              </Text>
            </View>
          </Choice>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: metrics.controlRadius,
    backgroundColor: palette.track,
  },
  equal: { flex: 1 },
  natural: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: 3,
    padding: 6,
    borderRadius: metrics.controlRadius - 3,
  },
  checked: { backgroundColor: palette.raised, boxShadow: palette.knobShadow },
}));
