import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { adjustable } from '../../components/accessibility';
import { Badge } from '../../components/Badge';
import { ChevronsLeftRightIcon } from '../../components/icons';
import type { Rect, Size } from '../../engine/geometry';
import { useFormats } from '../../hooks/appContext';
import { useIsCramped } from '../../hooks/screenRoom';
import { dotted } from '../../i18n/formats';
import { metrics, stage } from '../../theme';
import type { Comparison, Side } from './comparison';
import { SidePicture } from './SidePicture';
import type { Divider } from './useDivider';

interface Props {
  comparison: Comparison;
  room: Size;
  frame: Rect;
  divider: Divider;
  /** Moves both pictures together while a gesture is under way. */
  motion?: ComponentProps<typeof Animated.View>['style'];
}

const shifted = (translateX: Animated.AnimatedInterpolation<number>) => ({
  transform: [{ translateX }],
});

/** Before on the left of the divider, after on the right. */
export function SplitView({ comparison, room, frame, divider, motion }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isCramped = useIsCramped();
  const picture = (side: Side) => (
    <Animated.View style={[StyleSheet.absoluteFill, motion]}>
      <SidePicture
        side={side}
        output={comparison.after}
        frame={frame}
        room={room}
      />
    </Animated.View>
  );

  return (
    <>
      {picture(comparison.after)}
      {/* A window slides one way and its content the other, so a drag needs no layout. */}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.window,
          shifted(Animated.subtract(divider.x, room.width)),
        ]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            shifted(Animated.subtract(room.width, divider.x)),
          ]}
        >
          {picture(comparison.before)}
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.divider, shifted(divider.x)]}>
        <View style={styles.line} />
        <View
          style={styles.handle}
          {...adjustable({
            label: t('result.compare.slider'),
            value: divider.percent,
            min: 0,
            max: 100,
            step: 10,
            onChange: divider.setPercent,
          })}
        >
          <ChevronsLeftRightIcon size={22} color={stage.ground} />
        </View>
      </Animated.View>
      <View style={styles.labels}>
        {(['before', 'after'] as const).map(name => (
          <Badge
            key={name}
            tint="onStage"
            label={dotted(
              t(`result.compare.${name}`),
              !isCramped && formats.bytes(comparison[name].bytes),
            )}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -metrics.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: stage.ink,
    boxShadow: stage.halo,
  },
  handle: {
    width: metrics.touch,
    height: metrics.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.touch / 2,
    backgroundColor: stage.ink,
    boxShadow: stage.halo,
  },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: metrics.gap,
    padding: metrics.gap,
    pointerEvents: 'none',
  },
});
