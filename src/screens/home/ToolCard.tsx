import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardStyles } from '../../components/Card';
import { CropIcon, MinimizeIcon, RepeatIcon } from '../../components/icons';
import type { Emblem } from '../../components/IconTile';
import { IconTile } from '../../components/IconTile';
import { Chevron } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCramped } from '../../hooks/screenRoom';
import type { Tool } from '../../jobs/model';

const EMBLEMS: Record<Tool, Emblem> = {
  convert: { icon: RepeatIcon, tint: 'blue' },
  resize: { icon: CropIcon, tint: 'violet' },
  compress: { icon: MinimizeIcon, tint: 'green' },
};

export function ToolCard({ tool, onPress }: { tool: Tool; onPress(): void }) {
  const { t } = useTranslation();
  const isStacked = useIsCramped();
  return (
    <Touchable
      style={[useCardStyles().card, styles.card, !isStacked && styles.inRow]}
      onPress={onPress}
    >
      <IconTile {...EMBLEMS[tool]} size={52} />
      <View style={!isStacked && styles.text}>
        <Text variant="heading">{t(`common.tools.${tool}`)}</Text>
        <Text variant="caption">{t(`home.hints.${tool}`)}</Text>
      </View>
      {!isStacked && <Chevron />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingHorizontal: 18, paddingVertical: 20 },
  inRow: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
