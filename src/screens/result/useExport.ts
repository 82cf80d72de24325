import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../components/Notice';
import type { ErrorCode } from '../../engine/errors';
import { useFormats, useJobs, useServices } from '../../hooks/appContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useHaptics } from '../../hooks/useHaptics';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import type { Destination } from '../../jobs/exportFiles';
import type { JobItem } from '../../jobs/model';

const CONFIRMATION_MS = 4000;

/** Saves and shares a job's outputs, one request at a time, and tells the user how each went. */
export function useExport(jobId: string) {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const playHaptic = useHaptics();
  const { permissions } = useServices();
  const exportTo = useJobs(jobs => jobs.exportTo);
  const [notice, setNotice] = useState<NoticeProps>();
  const [isBusy, runAlone] = useOneAtATime();

  useEffect(() => {
    const timer =
      notice?.tint === 'green'
        ? setTimeout(() => setNotice(undefined), CONFIRMATION_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [notice]);

  function tell(tint: 'green' | 'red', message: string) {
    setNotice({ tint, message });
    playHaptic(tint === 'green' ? 'success' : 'warning');
  }

  async function explain(errorCode: ErrorCode, left: string[]) {
    if (errorCode === 'PERMISSION_DENIED') {
      const opens = await confirm({
        title: t('picker.denied.title'),
        message: t('result.denied'),
        confirm: t('common.openSettings'),
        cancel: t('common.notNow'),
      });
      await (opens && permissions.openSettings());
    } else if (errorCode === 'GALLERY_REFUSED') {
      const agrees = await confirm({
        title: t('result.refused'),
        message: formats.error(errorCode),
        confirm: t('result.files.single'),
      });
      await (agrees && send('files', left));
    } else {
      tell('red', formats.error(errorCode));
    }
  }

  async function send(
    destination: Destination,
    paths: string[],
  ): Promise<void> {
    const { exported, errorCode } = await exportTo(destination, jobId, paths);
    if (errorCode) {
      await explain(
        errorCode,
        paths.filter(path => !exported.includes(path)),
      );
    } else if (exported.length > 0) {
      tell(
        'green',
        t(`result.${destination}.confirmed`, { count: exported.length }),
      );
    }
  }

  /** What is already in the gallery is left out, or saved again only on purpose. */
  async function withoutDoubles(items: JobItem[]): Promise<JobItem[]> {
    const unsaved = items.filter(item => !item.savedToGallery);
    return unsaved.length === 0 &&
      (await confirm(t('result.again', { returnObjects: true })))
      ? items
      : unsaved;
  }

  const exportItems = (destination: Destination, items: JobItem[]) =>
    runAlone(async () => {
      setNotice(undefined);
      const wanted =
        destination === 'gallery' ? await withoutDoubles(items) : items;
      await send(
        destination,
        wanted.flatMap(item => item.outputUri ?? []),
      );
    });

  return { exportItems, isBusy, notice };
}
