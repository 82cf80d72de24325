import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useFormats } from '../../hooks/appContext';
import { useIsNarrow } from '../../hooks/screenRoom';
import type { Job } from '../../jobs/model';
import type { Navigation } from '../../navigation/routes';
import { headlineOf, summaryOf } from './describeResult';

export function ResultHeader({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation<Navigation>();
  const cameFromHistory = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'history'),
  );
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.header}>
      {cameFromHistory && (
        <IconButton
          label={t('common.back')}
          icon={ChevronLeftIcon}
          style={styles.back}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.text}>
        <Text variant={isNarrow ? 'heading' : 'title'} role="heading">
          {headlineOf(job, t, formats)}
        </Text>
        <Text variant="caption">{summaryOf(job, t, formats)}</Text>
      </View>
      <TextButton
        label={t('result.done')}
        onPress={() => navigation.popToTop()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 8,
    paddingBottom: 4,
  },
  back: { marginHorizontal: -12 },
  text: { flex: 1 },
});
