import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/screenRoom';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function HeaderCard({ title, detail, action }: Props) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <IconButton
        label={t('common.back')}
        icon={ChevronLeftIcon}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.content}>
        <View style={isCramped ? styles.ownLine : styles.text}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {action}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: -8,
    padding: 8,
    paddingRight: 16,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',

    columnGap: 8,
  },
  text: { flex: 1 },
  ownLine: { width: '100%' },
});
