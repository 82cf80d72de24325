import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Note, Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { ChoiceCard } from '../../../components/Tile';
import { ICO_SIZES } from '../../../engine/formats';
import { useIsNarrow } from '../../../hooks/screenRoom';
import { metrics } from '../../../theme';

interface Props {
  sizes: number[];
  onChange(sizes: number[]): void;
}

export function IconSizeChoice({ sizes, onChange }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const toggle = (size: number) =>
    onChange(ICO_SIZES.filter(one => sizes.includes(one) !== (one === size)));
  return (
    <Section title={t('convert.iconSizes')}>
      <View
        role="group"
        aria-label={t('convert.iconSizes')}
        style={styles.sizes}
      >
        {ICO_SIZES.map(size => (
          <ChoiceCard
            key={size}
            role="checkbox"
            checked={sizes.includes(size)}
            onPress={() => toggle(size)}
            style={[styles.size, isNarrow && styles.third]}
          >
            <Text variant="strong" centred>
              {size}
            </Text>
          </ChoiceCard>
        ))}
      </View>
      {sizes.length === 0 && <Note isError>{t('convert.noIconSize')}</Note>}
    </Section>
  );
}

const styles = StyleSheet.create({
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: 7 },
  size: { flexBasis: 0, borderRadius: metrics.controlRadius },
  third: { flexBasis: '30%' },
});
