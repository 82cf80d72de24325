import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useJob, useJobs } from '../../hooks/appContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useHaptics } from '../../hooks/useHaptics';
import { isUnfinished } from '../../jobs/itemState';
import { isActive } from '../../jobs/jobState';
import type { ScreenProps } from '../../navigation/routes';
import { ProgressBar } from './ProgressBar';
import { ProgressRow } from './ProgressRow';

export function ProgressScreen({ navigation, route }: ScreenProps<'progress'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const playHaptic = useHaptics();
  const job = useJob(jobId);
  const cancel = useJobs(jobs => jobs.cancel);
  const [isAsking, setAsking] = useState(false);
  const isRunning = job !== undefined && isActive(job);
  const wentWell = job?.status === 'done';

  usePreventRemove(isRunning, async () => {
    setAsking(true);
    if (
      await confirm({
        ...t('progress.leave', { returnObjects: true }),
        destructive: true,
      })
    ) {
      cancel(jobId);
    }
    setAsking(false);
  });

  useEffect(() => {
    if (!isRunning && !isAsking) {
      playHaptic(wentWell ? 'success' : 'warning');
      // Replaced, so that Back never returns to a finished job.
      navigation.replace('result', { jobId });
    }
  }, [isRunning, isAsking, wentWell, playHaptic, navigation, jobId]);

  if (!job) {
    return null;
  }
  const count = {
    done: job.items.filter(item => !isUnfinished(item)).length,
    total: job.items.length,
  };
  const doing = t(`progress.doing.${job.tool}`);
  return (
    <Screen
      header={
        <Card style={styles.summary}>
          <Text variant="caption">{doing}</Text>
          <Text variant="title" role="heading" aria-live="polite">
            {t('common.doneOf', count)}
          </Text>
          <ProgressBar label={doing} {...count} />
        </Card>
      }
      footer={
        <Button
          kind="secondary"
          label={t('common.cancel')}
          onPress={() => cancel(jobId)}
        />
      }
    >
      <CardList>
        {job.items.map(item => (
          <ProgressRow key={item.id} item={item} />
        ))}
      </CardList>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: 8, padding: 24 } });
