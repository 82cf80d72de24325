import { StyleSheet, View } from 'react-native';
import type { ImageOutput } from '../engine/types';
import { useFormats } from '../hooks/appContext';
import { dimensions } from '../i18n/formats';
import { Badge } from './Badge';
import { Text } from './Text';

/** An output's weight before and after, its dimensions, and the measured ratio. */
export function Measurements({
  sourceBytes,
  output,
}: {
  sourceBytes: number;
  output: ImageOutput;
}) {
  const formats = useFormats();
  return (
    <View style={styles.row}>
      <View style={styles.figures}>
        <Text variant="caption">
          {formats.beforeAndAfter(sourceBytes, output.bytes)}
        </Text>
        <Text variant="caption">{dimensions(output)}</Text>
      </View>
      <Badge
        tint={output.bytes < sourceBytes ? 'green' : 'grey'}
        label={formats.ratio(sourceBytes, output.bytes)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  figures: { flexShrink: 1 },
});
