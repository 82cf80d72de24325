import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '../../components/icons';
import { ZoomInIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import type { TouchableProps } from '../../components/Touchable';
import { Touchable } from '../../components/Touchable';
import { useIsCramped } from '../../hooks/screenRoom';
import type { Destination } from '../../jobs/exportFiles';
import { DESTINATIONS } from '../../jobs/exportFiles';
import { usePalette } from '../../theme';
import { DESTINATION_ICONS } from './destinationIcons';

function Action({
  icon: ActionIcon,
  label,
  ...rest
}: TouchableProps & { icon: Icon; label: string }) {
  const { accent } = usePalette();
  return (
    <Touchable style={[styles.action, useIsCramped() && styles.half]} {...rest}>
      <ActionIcon size={20} color={accent} />
      <Text variant="label" colour={accent}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  disabled: boolean;
  onExport(destination: Destination): void;
  onCompare?(): void;
}

export function ItemActions({ disabled, onExport, onCompare }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {DESTINATIONS.map(destination => (
        <Action
          key={destination}
          icon={DESTINATION_ICONS[destination]}
          label={t(`result.${destination}.short`)}
          aria-label={t(`result.${destination}.single`)}
          disabled={disabled}
          onPress={() => onExport(destination)}
        />
      ))}
      {/* Far down a long list, the slider at the top is out of sight. */}
      {onCompare && (
        <Action
          icon={ZoomInIcon}
          label={t('result.compare.short')}
          onPress={onCompare}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -4,
    paddingHorizontal: 6,
    paddingBottom: 4,
  },
  action: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 5,
  },
  half: { flexBasis: '50%' },
});
