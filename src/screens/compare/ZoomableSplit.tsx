import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { ZoomInIcon, ZoomOutIcon } from '../../components/icons';
import type { Size } from '../../engine/geometry';
import { metrics } from '../../theme';
import type { Comparison } from './comparison';
import { SplitView } from './SplitView';
import { useDivider } from './useDivider';
import { useZoom } from './useZoom';

const BUTTON_STEP = 2;
const DOUBLE_TAP_STEP = 4;

export function ZoomableSplit({
  comparison,
  room,
}: {
  comparison: Comparison;
  room: Size;
}) {
  const { t } = useTranslation();
  const zoom = useZoom(comparison, room);
  const divider = useDivider(room, zoom.frame);
  const holdsDivider = useRef(false);

  function stepZoom(
    factor: number,
    focus = { x: room.width / 2, y: room.height / 2 },
  ) {
    zoom.zoomBy(factor, focus);
    zoom.rest();
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(
      ({ x }) =>
        (holdsDivider.current =
          !zoom.canZoomOut || divider.distanceTo(x) < metrics.touch / 2),
    )
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      holdsDivider.current &&= numberOfPointers === 1;
      return holdsDivider.current
        ? divider.dragTo(x)
        : zoom.panBy(changeX, changeY);
    })
    .onEnd(() => {
      divider.rest();
      zoom.rest();
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.zoomBy(scaleChange, { x: focalX, y: focalY }),
    )
    .onEnd(zoom.rest);
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(metrics.gutter)
    .onEnd(
      ({ x, y }, isTap) =>
        isTap && stepZoom(zoom.canZoomOut ? 0 : DOUBLE_TAP_STEP, { x, y }),
    );

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, doubleTap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <SplitView
            comparison={comparison}
            room={room}
            frame={zoom.frame}
            divider={divider}
            motion={zoom.motion}
          />
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          kind="onStage"
          label={t('result.compare.zoomOut')}
          icon={ZoomOutIcon}
          disabled={!zoom.canZoomOut}
          onPress={() => stepZoom(1 / BUTTON_STEP)}
        />
        <IconButton
          kind="onStage"
          label={t('result.compare.zoomIn')}
          icon={ZoomInIcon}
          disabled={!zoom.canZoomIn}
          onPress={() => stepZoom(BUTTON_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: metrics.gap,
    bottom: metrics.gap,
    flexDirection: 'row',
    gap: metrics.gap,
  },
});
