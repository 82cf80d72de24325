import type { ReactNode } from 'react';
import { Children } from 'react';
import type { ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/screenRoom';
import { metrics } from '../theme';
import { useCardStyles } from './Card';
import type { ChoiceProps } from './Choice';
import { Choice } from './Choice';
import { Text } from './Text';

/** A card that is one of several to choose from. */
export function ChoiceCard({
  isFlat,
  style,
  ...rest
}: ChoiceProps & { isFlat?: boolean }) {
  const { card, flat, selected } = useCardStyles();
  return (
    <Choice
      style={[
        card,
        styles.fill,
        isFlat && flat,
        rest.checked && selected,
        style,
      ]}
      {...rest}
    />
  );
}

export function TileContent({
  leading,
  title,
  hint,
}: {
  leading?: ReactNode;
  title: string;
  hint: string;
}) {
  return (
    <View style={styles.content}>
      {leading}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{hint}</Text>
      </View>
    </View>
  );
}

/** Two tiles to a row, or one when the text is large. */
export function TileGrid({ children, ...rest }: ViewProps) {
  const cell = useIsCramped() ? styles.wholeRow : styles.halfRow;
  return (
    <View style={styles.grid} {...rest}>
      {Children.map(children, tile => (
        <View style={cell}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    padding: 12,
    paddingRight: 6,
  },
  text: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
  wholeRow: { width: '100%' },
});
