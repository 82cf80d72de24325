import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Screen } from '../../components/Screen';
import { useJob, useJobs } from '../../hooks/appContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useHaptics } from '../../hooks/useHaptics';
import { isActive } from '../../jobs/jobState';
import type { ScreenProps } from '../../navigation/routes';
import { ProgressCard } from './ProgressCard';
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
  return (
    <Screen
      header={<ProgressCard job={job} />}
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
