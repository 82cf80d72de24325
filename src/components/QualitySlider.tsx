import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { metrics, usePalette } from '../theme';
import { adjustable } from './accessibility';
import type { RowProps } from './Row';
import { Row } from './Row';
import { Text } from './Text';

interface Props extends Pick<RowProps, 'leading' | 'title' | 'detail'> {
  value: number;
  /** Called when the finger lifts, not all along the way. */
  onChange(quality: number): void;
}

const RANGE = { min: 1, max: 100, step: 1 };

export function QualitySlider({ value, onChange, ...row }: Props) {
  const palette = usePalette();
  const [dragged, setDragged] = useState<number>();
  function commit(quality: number) {
    setDragged(undefined);
    onChange(Math.round(quality));
  }
  return (
    <View>
      <Row
        {...row}
        trailing={<Text variant="strong">{Math.round(dragged ?? value)}</Text>}
      />
      <View
        style={styles.slot}
        {...adjustable({ ...RANGE, label: row.title, value, onChange: commit })}
      >
        <View aria-hidden>
          <Slider
            style={styles.slider}
            minimumValue={RANGE.min}
            maximumValue={RANGE.max}
            step={RANGE.step}
            value={value}
            tapToSeek
            onValueChange={setDragged}
            onSlidingComplete={commit}
            minimumTrackTintColor={palette.primary}
            maximumTrackTintColor={palette.divider}
            thumbTintColor={palette.primary}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { marginHorizontal: 14, marginTop: -12, marginBottom: 6 },
  slider: { height: metrics.touch },
});
