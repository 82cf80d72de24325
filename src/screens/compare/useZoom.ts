import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import { fitPlacement } from '../../engine/fit';
import type { Rect, Size } from '../../engine/geometry';
import { clamp } from '../../engine/geometry';
import type { Comparison } from './comparison';
import type { Point } from './zoom';
import { confined, zoomedAround } from './zoom';

/** At the closest, one pixel of the sharper side is this many points wide. */
const MAX_POINTS_PER_PIXEL = 2;
const MIN_ZOOM_RANGE = 4;

/**
 * Gestures move a transform, and the pictures are laid out anew only when one
 * ends. Layout at the true size keeps them sharp and in line at any zoom.
 */
export function useZoom({ before, after }: Comparison, room: Size) {
  const [fitted] = useState(() => fitPlacement(after, room, 'contain').to);
  const [frame, setFrame] = useState(fitted);
  const live = useRef(fitted);
  const [values] = useState(() => ({
    x: new Animated.Value(fitted.x),
    y: new Animated.Value(fitted.y),
    width: new Animated.Value(fitted.width),
  }));
  const pixelsAcross =
    after.width * Math.max(1, before.width / before.place.width);
  const maxWidth = Math.max(
    pixelsAcross * MAX_POINTS_PER_PIXEL,
    fitted.width * MIN_ZOOM_RANGE,
  );

  function show(next: Rect) {
    live.current = confined(next, room);
    values.x.setValue(live.current.x);
    values.y.setValue(live.current.y);
    values.width.setValue(live.current.width);
  }

  const scale = Animated.divide(values.width, frame.width);
  return {
    frame,
    canZoomOut: frame.width > fitted.width + 1,
    canZoomIn: frame.width < maxWidth - 1,
    motion: {
      transformOrigin: 'left top',
      transform: [
        {
          translateX: Animated.subtract(
            values.x,
            Animated.multiply(scale, frame.x),
          ),
        },
        {
          translateY: Animated.subtract(
            values.y,
            Animated.multiply(scale, frame.y),
          ),
        },
        { scale },
      ],
    },
    zoomBy(factor: number, focus: Point) {
      const { width } = live.current;
      show(
        zoomedAround(
          live.current,
          clamp(width * factor, fitted.width, maxWidth) / width,
          focus,
        ),
      );
    },
    panBy: (right: number, down: number) =>
      show({
        ...live.current,
        x: live.current.x + right,
        y: live.current.y + down,
      }),
    rest: () => setFrame(live.current),
  };
}
