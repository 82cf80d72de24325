import { metrics, stage, themedStyles, usePalette } from '../theme';
import type { Icon } from './icons';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon: Icon;
  kind?: 'plain' | 'card' | 'outlined' | 'onStage';
}

export function IconButton({
  label,
  icon: ButtonIcon,
  kind = 'plain',
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const { text } = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[styles.plain, styles[kind], style]}
      {...rest}
    >
      <ButtonIcon size={20} color={kind === 'onStage' ? stage.ink : text} />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  plain: { alignItems: 'center', borderRadius: metrics.controlRadius },
  card: { backgroundColor: palette.card, boxShadow: palette.cardShadow },
  outlined: {
    minWidth: metrics.button,
    minHeight: metrics.button,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.solid,
  },
  onStage: { borderRadius: metrics.touch / 2, backgroundColor: stage.control },
}));
