import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { ZoomInIcon } from '../../components/icons';
import { fitPlacement } from '../../engine/fit';
import type { Size } from '../../engine/geometry';
import { clamp } from '../../engine/geometry';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { metrics, stage } from '../../theme';
import type { Comparison } from './comparison';
import { SplitView } from './SplitView';
import { useDivider } from './useDivider';

function DraggableSplit({
  comparison,
  room,
}: {
  comparison: Comparison;
  room: Size;
}) {
  const frame = useMemo(
    () => fitPlacement(comparison.after, room, 'contain').to,
    [comparison, room],
  );
  const divider = useDivider(room, frame);
  // Only a sideways drag is ours; an upright one scrolls the page.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-10, 10])
    .onUpdate(({ x }) => divider.dragTo(x))
    .onEnd(divider.rest);
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <SplitView
          comparison={comparison}
          room={room}
          frame={frame}
          divider={divider}
        />
      </View>
    </GestureDetector>
  );
}

export function CompareSlider({
  comparison,
  onEnlarge,
}: {
  comparison: Comparison;
  onEnlarge(): void;
}) {
  const { t } = useTranslation();
  const [room, onLayout] = useMeasuredSize();
  const { width, height, path } = comparison.after;
  return (
    <View
      style={[styles.stage, { aspectRatio: clamp(width / height, 1, 1.9) }]}
      onLayout={onLayout}
    >
      {room && (
        <DraggableSplit
          key={`${path} ${room.width}`}
          comparison={comparison}
          room={room}
        />
      )}
      <IconButton
        kind="onStage"
        label={t('result.compare.open')}
        icon={ZoomInIcon}
        style={styles.enlarge}
        onPress={onEnlarge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    overflow: 'hidden',
    borderRadius: metrics.radius,
    backgroundColor: stage.ground,
  },
  enlarge: { position: 'absolute', right: metrics.gap, bottom: metrics.gap },
});
