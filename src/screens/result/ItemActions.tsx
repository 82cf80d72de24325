import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ZoomInIcon } from '../../components/icons';
import { TextButton } from '../../components/TextButton';
import type { Destination } from '../../jobs/exportFiles';
import { DESTINATIONS } from '../../jobs/exportFiles';
import { DESTINATION_ICONS } from './destinationIcons';

interface Props {
  disabled: boolean;
  onExport(destination: Destination): void;
  onCompare(): void;
}

export function ItemActions({ disabled, onExport, onCompare }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {DESTINATIONS.map(destination => (
        <TextButton
          key={destination}
          icon={DESTINATION_ICONS[destination]}
          label={t(`result.${destination}.short`)}
          aria-label={t(`result.${destination}.single`)}
          disabled={disabled}
          onPress={() => onExport(destination)}
        />
      ))}
      {/* Far down a long list, the slider at the top is out of sight. */}
      <TextButton
        icon={ZoomInIcon}
        label={t('result.compare.short')}
        onPress={onCompare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 10,
    marginTop: -8,
    paddingHorizontal: 14,
  },
});
