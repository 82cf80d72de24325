import { metrics, themedStyles, usePalette } from '../theme';
import type { Icon } from './icons';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: Icon;
  kind?: 'primary' | 'secondary' | 'destructive';
}

export function Button({
  label,
  icon: ButtonIcon,
  kind = 'primary',
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const ink = kind === 'secondary' ? palette.text : palette.onPrimary;
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...rest}>
      {ButtonIcon && <ButtonIcon size={20} color={ink} />}
      <Text variant="button" colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: metrics.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 16,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.primary },
  destructive: { backgroundColor: palette.danger },
  secondary: {
    backgroundColor: palette.solid,
    borderWidth: 1,
    borderColor: palette.divider,
  },
}));
