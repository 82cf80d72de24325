import type { ViewProps } from 'react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { metrics } from '../theme';

/** Room around the cards, since a scroll view cuts off the ring of a chosen one. */
const BLEED = 6;

/** A row of cards that scrolls sideways, out to the screen's edges. */
export function Rail(props: ViewProps) {
  return (
    <ScrollView
      horizontal

      style={styles.rail}
    >
      <View style={styles.cards} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexGrow: 0,
    marginHorizontal: -metrics.gutter,
    marginVertical: -BLEED,
  },
  cards: {
    flexDirection: 'row',
    gap: metrics.gap,
    paddingHorizontal: metrics.gutter,
    paddingVertical: BLEED,
  },
});
