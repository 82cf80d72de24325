import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import type { Rect, Size } from '../../engine/geometry';
import { clamp } from '../../engine/geometry';

/** Where the divider stands. A drag moves an animated value; only its end renders. */
export function useDivider(room: Size, frame: Rect) {
  const [x] = useState(() => new Animated.Value(room.width / 2));
  const current = useRef(room.width / 2);
  const [restingAt, setRestingAt] = useState(room.width / 2);
  const left = Math.max(0, frame.x);
  const span = Math.min(room.width, frame.width);

  function dragTo(position: number) {
    current.current = clamp(position, left, left + span);
    x.setValue(current.current);
  }

  const rest = () => setRestingAt(current.current);

  return {
    x,
    dragTo,
    rest,
    distanceTo: (position: number) => Math.abs(position - current.current),
    percent: clamp(Math.round((100 * (restingAt - left)) / span), 0, 100),
    setPercent(percent: number) {
      dragTo(left + (span * percent) / 100);
      rest();
    },
  };
}

export type Divider = ReturnType<typeof useDivider>;
