import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette } from '../theme';

/** Fills its parent with the usual sign of transparency. */
export function Checkerboard() {
  const [pale, shaded] = usePalette().checker;
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={16} height={16} patternUnits="userSpaceOnUse">
          <Rect width={16} height={16} fill={pale} />
          <Path d="M0 0h8v8H0zM8 8h8v8H8z" fill={shaded} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
