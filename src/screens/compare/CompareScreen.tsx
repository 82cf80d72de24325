import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { XIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { fileNameOf } from '../../engine/cachePath';
import { useJob } from '../../hooks/appContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { dimensions } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/routes';
import { metrics, stage } from '../../theme';
import { comparisonOf } from './comparison';
import { ZoomableSplit } from './ZoomableSplit';

export function CompareScreen({ navigation, route }: ScreenProps<'compare'>) {
  const { t } = useTranslation();
  const [room, onLayout] = useMeasuredSize();
  const job = useJob(route.params.jobId);
  const item = job?.items.find(({ id }) => id === route.params.itemId);
  const comparison = useMemo(
    () => job && item && comparisonOf(job, item),
    [job, item],
  );
  if (!comparison) {
    return null;
  }
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
        <IconButton
          kind="onStage"
          label={t('common.close')}
          icon={XIcon}
          onPress={() => navigation.goBack()}
        />
        <Text
          variant="strong"
          role="heading"
          colour={stage.ink}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {fileNameOf(comparison.after.path)}
        </Text>
      </View>
      <View style={styles.room} onLayout={onLayout}>
        {room && (
          <ZoomableSplit
            key={dimensions(room)}
            comparison={comparison}
            room={room}
          />
        )}
      </View>
      <Text variant="caption" colour={stage.ink} centred style={styles.hint}>
        {t(
          comparison.before.isPreview
            ? 'result.compare.previewOnly'
            : 'result.compare.hint',
        )}
      </Text>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: stage.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: metrics.gap,
  },
  name: { flex: 1 },
  room: { flex: 1, overflow: 'hidden' },
  hint: { padding: 14 },
});
