import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeaderCard } from '../../components/HeaderCard';
import { HistoryIcon } from '../../components/icons';
import { pageStyles } from '../../components/PageScroll';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useFormats, useJobs } from '../../hooks/appContext';
import { useIsOutputGone } from '../../hooks/useCachedFiles';
import { useConfirm } from '../../hooks/useConfirm';
import { dotted } from '../../i18n/formats';
import { OUTPUTS_FOLDER } from '../../jobs/folders';
import { byteTotals, unsavedItems } from '../../jobs/jobState';
import type { Job } from '../../jobs/model';
import type { ScreenProps } from '../../navigation/routes';
import { metrics, usePalette } from '../../theme';
import { byDay } from './byDay';
import { JobRow } from './JobRow';

export function HistoryScreen({ navigation }: ScreenProps<'history'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const { danger } = usePalette();
  const { jobs, remove, clearAll } = useJobs(state => state);
  const isGone = useIsOutputGone(OUTPUTS_FOLDER);
  const days = useMemo(() => byDay(jobs), [jobs]);
  const saved = useMemo(
    () =>
      jobs.reduce((sum, job) => sum + Math.max(0, byteTotals(job).saved), 0),
    [jobs],
  );

  const lossWarning = useCallback(
    (going: Job[]) => {
      const count = unsavedItems(going).filter(item => !isGone(item)).length;
      return count > 0 ? t('history.unsaved.message', { count }) : '';
    },
    [isGone, t],
  );

  const open = useCallback(
    (job: Job) => navigation.navigate('result', { jobId: job.id }),
    [navigation],
  );

  const deleteJob = useCallback(
    async (job: Job) => {
      const message = lossWarning([job]);
      if (
        !message ||
        (await confirm({
          title: t('history.unsaved.title'),
          message,
          confirm: t('history.delete'),
          destructive: true,
        }))
      ) {
        await remove(job.id);
      }
    },
    [lossWarning, confirm, remove, t],
  );

  async function deleteAll() {
    const message = `${t('history.clear.message')} ${lossWarning(jobs)}`.trim();
    if (
      await confirm({
        title: t('history.clear.title'),
        message,
        confirm: t('history.clear.action'),
        destructive: true,
      })
    ) {
      await clearAll();
    }
  }

  if (jobs.length === 0) {
    return (
      <Screen
        header={<HeaderCard title={t('history.title')} />}
        footer={
          <Button
            label={t('history.empty.action')}
            onPress={() => navigation.popToTop()}
          />
        }
      >
        <EmptyState
          icon={HistoryIcon}
          tint="violet"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      ownScroll
      header={
        <HeaderCard
          title={t('history.title')}
          detail={dotted(
            t('history.jobs', { count: jobs.length }),
            saved > 0 && formats.saving(saved),
          )}
          action={
            <TextButton
              label={t('history.clear.action')}
              colour={danger}
              onPress={deleteAll}
            />
          }
        />
      }
    >
      <SectionList
        sections={days}
        contentContainerStyle={pageStyles.column}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        renderSectionHeader={({ section }) => (
          <Text variant="label" style={styles.aside}>
            {formats.day(section.key)}
          </Text>
        )}
        renderItem={({ item: job, index, section }) => (
          <CardSlice
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <JobRow
              job={job}
              isGone={job.items.some(isGone)}
              onOpen={open}
              onDelete={deleteJob}
            />
          </CardSlice>
        )}
        ListFooterComponent={
          <Text variant="caption" centred style={styles.aside}>
            {t('history.swipeHint')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  aside: { marginHorizontal: 4, marginTop: 22, marginBottom: metrics.gap },
});
