import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../hooks/screenRoom';
import type { Tint } from '../theme';
import { metrics, usePalette } from '../theme';
import { ChevronRightIcon } from './icons';
import { Text } from './Text';

export interface RowProps {
  leading?: ReactNode;
  title: string;
  detail?: string;
  /** Goes under the text where there is no room beside it. */
  badge?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the detail. */
  children?: ReactNode;
}

export function Row({
  leading,
  title,
  detail,
  badge,
  trailing,
  children,
}: RowProps) {
  const isBadgeBelow = useIsNarrow();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={isBadgeBelow ? 3 : 2}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {children}
        {isBadgeBelow && badge && (
          <View style={styles.badgeBelow}>{badge}</View>
        )}
      </View>
      {!isBadgeBelow && badge}
      {trailing}
    </View>
  );
}

export function Remark({ tint, children }: { tint: Tint; children: string }) {
  return (
    <Text variant="caption" colour={usePalette().tints[tint].ink}>
      {children}
    </Text>
  );
}

export function Chevron() {
  return <ChevronRightIcon size={18} color={usePalette().secondary} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  badgeBelow: { alignItems: 'flex-start', marginTop: 4 },
});
