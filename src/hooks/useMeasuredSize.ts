import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../engine/geometry';
import { area, sameSize } from '../engine/geometry';

export function useMeasuredSize() {
  const [size, setSize] = useState<Size>();
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another can be laid out at no size at all.
    if (area(layout) > 0 && !(size && sameSize(size, layout))) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size, onLayout] as const;
}
