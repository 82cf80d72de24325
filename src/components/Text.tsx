import type { TextProps } from 'react-native';
import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, typography, usePalette } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: string;
  /** Labels and captions are, by default. */
  muted?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  muted = variant === 'caption' || variant === 'label',
  colour,
  centred,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const color = colour ?? (muted ? palette.secondary : palette.text);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
