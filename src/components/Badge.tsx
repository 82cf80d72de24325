import { StyleSheet, View } from 'react-native';
import type { Tint } from '../theme';
import { stage, usePalette } from '../theme';
import type { Icon } from './icons';
import { Text } from './Text';

interface Props {
  label: string;
  tint: Tint | 'onStage';
  icon?: Icon;
}

export function Badge({ label, tint, icon: BadgeIcon }: Props) {
  const { tints } = usePalette();
  const { ink, fill } =
    tint === 'onStage' ? { ink: stage.ink, fill: stage.control } : tints[tint];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {BadgeIcon && <BadgeIcon size={15} color={ink} />}
      <Text variant="label" colour={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
