import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnounce } from '../hooks/useAnnounce';
import { metrics, usePalette } from '../theme';
import { Text } from './Text';

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <Text variant="label" numberOfLines={2} style={styles.inset}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A line of explanation under a control. */
export function Note({
  children,
  isError,
}: {
  children: string;
  isError?: boolean;
}) {
  const { danger } = usePalette();
  const alert = { role: 'alert', colour: danger } as const;
  useAnnounce(isError && children);
  return (
    <Text variant="caption" style={styles.inset} {...(isError && alert)}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: metrics.gap, marginTop: 6 },
  inset: { marginHorizontal: 4 },
});
