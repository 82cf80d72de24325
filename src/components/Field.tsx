import { useContext, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, metrics, themedStyles, typography } from '../theme';
import type { ViewRef } from './PageScroll';
import { KeepInViewContext } from './PageScroll';
import { Note, Section } from './Section';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  unit?: string;
  error?: string;
}

export function Field({ label, unit, error, ...input }: Props) {
  const styles = useStyles();
  const keepInView = useContext(KeepInViewContext);
  const field = useRef<ViewRef>(null);
  const [isFocused, setFocused] = useState(false);
  function changeFocus(focused: boolean) {
    setFocused(focused);
    keepInView(focused ? field.current : null);
  }
  return (
    <View ref={field} onLayout={() => isFocused && keepInView(field.current)}>
      <Section title={label}>
        <View
          style={[
            styles.box,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
          ]}
        >
          <TextInput
            aria-label={label}
            style={styles.input}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            autoCorrect={false}
            returnKeyType="done"
            onFocus={() => changeFocus(true)}
            onBlur={() => changeFocus(false)}
            {...input}
          />
          {unit && <Text muted>{unit}</Text>}
        </View>
        {error && <Note isError>{error}</Note>}
      </Section>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 14,
    borderRadius: metrics.controlRadius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.solid,
  },
  focused: {
    borderColor: palette.primary,
    boxShadow: `0 0 0 1px ${palette.primary}`,
  },
  invalid: {
    borderColor: palette.danger,
    boxShadow: `0 0 0 1px ${palette.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    color: palette.text,
    fontFamily: typography.button.fontFamily,
    fontSize: typography.button.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
