import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { RotateCcwIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useJob, useJobs } from '../../hooks/appContext';
import { useCachedFiles, useIsOutputGone } from '../../hooks/useCachedFiles';
import { useOnLeave } from '../../hooks/useOnLeave';
import { outputsFolder, sourcesFolder } from '../../jobs/folders';
import { canRetry } from '../../jobs/itemState';
import type { JobItem } from '../../jobs/model';
import type { ScreenProps } from '../../navigation/routes';
import { CompareSlider } from '../compare/CompareSlider';
import { comparisonOf } from '../compare/comparison';
import { ExportBar } from './ExportBar';
import { ItemActions } from './ItemActions';
import { ResultHeader } from './ResultHeader';
import { ResultRow } from './ResultRow';
import { useExport } from './useExport';

export function ResultScreen({ navigation, route }: ScreenProps<'result'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const job = useJob(jobId);
  const { saveFailed, retry, redoAsWebp, releaseSources } = useJobs(
    jobs => jobs,
  );
  const isGone = useIsOutputGone(outputsFolder(jobId));
  const sources = useCachedFiles(sourcesFolder(jobId));
  const { exportItems, isBusy, notice } = useExport(jobId);
  const [chosenId, setChosenId] = useState<string>();

  const ready =
    job?.items.filter(item => item.outputUri && !isGone(item)) ?? [];
  const chosen = ready.find(item => item.id === chosenId) ?? ready[0];
  const comparison = useMemo(
    () => job && chosen && comparisonOf(job, chosen),
    [job, chosen],
  );

  useOnLeave(() => releaseSources(jobId));

  if (!job) {
    return null;
  }
  const retryCount = job.items.filter(canRetry).length;
  const canCompare = (item: JobItem) => sources?.has(item.sourceUri) ?? true;
  const enlarge = (item: JobItem) =>
    navigation.navigate('compare', { jobId, itemId: item.id });
  const showProgress = () => navigation.replace('progress', { jobId });

  function renderItem(item: JobItem) {
    const isOneOfMany = ready.length > 1 && ready.includes(item);
    return (
      <ResultRow
        key={item.id}
        item={item}
        isGone={isGone(item)}
        isBusy={isBusy}
        onChoose={isOneOfMany ? () => setChosenId(item.id) : undefined}
        onSwitchToWebp={() => {
          redoAsWebp(item);
          showProgress();
        }}
        actions={
          isOneOfMany &&
          item === chosen && (
            <ItemActions
              disabled={isBusy}
              onExport={destination => exportItems(destination, [item])}
              onCompare={canCompare(item) ? () => enlarge(item) : undefined}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      header={<ResultHeader job={job} />}
      footer={
        ready.length > 0 && (
          <>
            {notice && <Notice {...notice} />}
            <ExportBar
              items={ready}
              disabled={isBusy}
              onExport={destination => exportItems(destination, ready)}
            />
          </>
        )
      }
    >
      {saveFailed && (
        <Notice tint="amber" message={t('errors.historyNotSaved')} />
      )}
      {!chosen && job.items.some(isGone) && (
        <Notice tint="amber" {...t('result.gone', { returnObjects: true })} />
      )}
      {chosen && comparison && canCompare(chosen) && (
        <CompareSlider
          comparison={comparison}
          onEnlarge={() => enlarge(chosen)}
        />
      )}
      {retryCount > 0 && (
        <Button
          kind="secondary"
          icon={RotateCcwIcon}
          label={t('result.retry', { count: retryCount })}
          disabled={isBusy}
          onPress={() => {
            retry(jobId);
            showProgress();
          }}
        />
      )}
      <CardList>{job.items.map(renderItem)}</CardList>
    </Screen>
  );
}
