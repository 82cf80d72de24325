import { StyleSheet } from 'react-native';
import { usePalette } from '../theme';
import type { Icon } from './icons';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: Icon;
  colour?: string;
}

export function TextButton({
  label,
  icon: ButtonIcon,
  colour,
  style,
  ...rest
}: Props) {
  const { accent } = usePalette();
  return (
    <Touchable style={[styles.button, style]} {...rest}>
      {ButtonIcon && <ButtonIcon size={18} color={colour ?? accent} />}
      <Text variant="strong" colour={colour ?? accent} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
