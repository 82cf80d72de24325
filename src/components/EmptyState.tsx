import { StyleSheet, View } from 'react-native';
import type { Emblem } from './IconTile';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props extends Emblem {
  title: string;
  message: string;
}

export function EmptyState({ title, message, ...emblem }: Props) {
  return (
    <View style={styles.state}>
      <IconTile {...emblem} size={72} />
      <View style={styles.text}>
        <Text variant="heading" centred>
          {title}
        </Text>
        <Text muted centred>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 24,
  },
  text: { maxWidth: 300, gap: 6 },
});
