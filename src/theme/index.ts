import type { TextStyle } from 'react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import type { Palette } from './palettes';
import { dark, light } from './palettes';

export type { Tint } from './palettes';
export { stage, swatches } from './palettes';

export const metrics = {
  gutter: 20,
  gap: 10,
  radius: 18,
  controlRadius: 14,
  row: 64,
  button: 52,
  touch: 44,
  /** On a tablet, content keeps to a column this wide. */
  column: 640,
};

export const MAX_FONT_SCALE = 2;

const face = (
  weight: string,
  fontSize: number,
  lineHeight: number,
): TextStyle => ({
  fontFamily: `Geist-${weight}`,
  fontSize,
  lineHeight,
  fontVariant: ['tabular-nums'],
});

export const typography = {
  title: face('SemiBold', 26, 32),
  heading: face('SemiBold', 17, 22),
  button: face('SemiBold', 16, 21),
  strong: face('SemiBold', 14, 19),
  medium: face('Medium', 14, 19),
  body: face('Regular', 14, 19),
  label: face('SemiBold', 12, 17),
  caption: face('Regular', 12, 17),
};

export const useIsDark = () => useColorScheme() === 'dark';

export const usePalette = (): Palette => (useIsDark() ? dark : light);

/** Makes a component's style sheet once for each theme, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
) {
  const lightStyles = StyleSheet.create(describe(light));
  const darkStyles = StyleSheet.create(describe(dark));
  return function useStyles(): Styles {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
