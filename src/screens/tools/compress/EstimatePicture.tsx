import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { ChoiceCard } from '../../../components/Tile';
import type { ImageOutput } from '../../../engine/types';
import { useFormats } from '../../../hooks/appContext';
import { usePreview } from '../../../hooks/usePreview';
import { dimensions, dotted } from '../../../i18n/formats';

const PICTURE_EDGE = 720;

interface Props {
  title: string;
  output: ImageOutput;
  checked: boolean;
  onPress(): void;
}

/** One real result, to be chosen by eye. */
export function EstimatePicture({ title, output, ...choice }: Props) {
  const formats = useFormats();
  const preview = usePreview(output.path, PICTURE_EDGE);
  return (
    <ChoiceCard {...choice} style={styles.card}>
      <Thumbnail path={preview?.path} style={styles.picture} />
      <View style={styles.caption}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">
          {dotted(dimensions(output), formats.bytes(output.bytes))}
        </Text>
      </View>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-start', padding: 6 },
  picture: { width: '100%', height: 'auto', aspectRatio: 1 },
  caption: { padding: 6, paddingBottom: 4 },
});
