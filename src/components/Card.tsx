import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { metrics, themedStyles } from '../theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useCardStyles().card, style]} {...rest} />;
}

/** One row's slice of a card, for lists that draw only the rows on screen. */
export function CardSlice({
  isFirst,
  isLast,
  ...rest
}: ViewProps & { isFirst: boolean; isLast: boolean }) {
  const styles = useCardStyles();
  return (
    <View
      style={[
        styles.slice,
        isFirst ? styles.top : styles.divider,
        isLast && styles.bottom,
      ]}
      {...rest}
    />
  );
}

export function Divider() {
  return <View style={useCardStyles().divider} />;
}

export const useCardStyles = themedStyles(palette => ({
  card: {
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  /** For cards in a rail, whose edge would cut a shadow off. */
  flat: { borderColor: palette.divider, boxShadow: 'none' },
  selected: {
    borderColor: palette.primary,
    backgroundColor: palette.selected,
    boxShadow: `0 0 0 1px ${palette.primary}`,
  },
  slice: {
    overflow: 'hidden',
    backgroundColor: palette.solid,
    borderColor: palette.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: metrics.radius,
    borderTopRightRadius: metrics.radius,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: metrics.radius,
    borderBottomRightRadius: metrics.radius,
  },
  divider: { borderTopWidth: 1, borderColor: palette.divider },
}));
