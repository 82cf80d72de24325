import { StyleSheet, View } from 'react-native';
import type { Tint } from '../theme';
import { usePalette } from '../theme';
import type { Icon } from './icons';

export interface Emblem {
  icon: Icon;
  tint: Tint;
}

export function IconTile({
  icon: TileIcon,
  tint,
  size = 36,
}: Emblem & { size?: number }) {
  const { ink, fill } = usePalette().tints[tint];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: fill,
        },
      ]}
    >
      <TileIcon size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
