import type { ReactNode } from 'react';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { metrics } from '../theme';
import { Card, Divider } from './Card';

/** Rows in one card, with a line between each two. */
export function CardList({ children }: { children: ReactNode }) {
  return (
    <Card>
      <View style={styles.clip}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', borderRadius: metrics.radius - 1 },
});
