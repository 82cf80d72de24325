import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { CardSlice } from '../../components/Card';
import { HeaderCard } from '../../components/HeaderCard';
import { ChevronDownIcon } from '../../components/icons';
import { pageStyles } from '../../components/PageScroll';
import { Chevron, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import licences from '../../legal/licences.json';
import { usePalette } from '../../theme';

export function LicencesScreen() {
  const { t } = useTranslation();
  const { secondary } = usePalette();
  const [openName, setOpenName] = useState<string>();
  return (
    <Screen ownScroll header={<HeaderCard title={t('settings.licences')} />}>
      <FlatList
        data={licences}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[pageStyles.column, styles.list]}
        renderItem={({ item: { name, licence, text }, index }) => {
          const isOpen = name === openName;
          return (
            <CardSlice
              isFirst={index === 0}
              isLast={index === licences.length - 1}
            >
              <Touchable
                aria-expanded={isOpen}
                onPress={() => setOpenName(isOpen ? undefined : name)}
              >
                <Row
                  title={name}
                  detail={licence}
                  trailing={
                    isOpen ? (
                      <ChevronDownIcon size={18} color={secondary} />
                    ) : (
                      <Chevron />
                    )
                  }
                />
              </Touchable>
              {isOpen && (
                <Text variant="caption" selectable style={styles.text}>
                  {text}
                </Text>
              )}
            </CardSlice>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 16 },
  text: { paddingHorizontal: 14, paddingBottom: 16 },
});
