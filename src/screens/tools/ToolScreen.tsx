import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeaderCard } from '../../components/HeaderCard';
import { Screen } from '../../components/Screen';
import { useFormats, useSelection, useStores } from '../../hooks/appContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { dotted } from '../../i18n/formats';
import { iconSizesOf } from '../../jobs/createJob';
import { jobsToDrop, unsavedItems } from '../../jobs/jobState';
import type { JobRequest } from '../../jobs/model';
import type { HeadStart } from '../../jobs/runQueue';
import type { Navigation } from '../../navigation/routes';
import { totalBytes } from '../../stores/selectionStore';
import { showingProgress } from '../progress/showingProgress';

interface Props {
  request: JobRequest;
  isValid: boolean;
  takeHeadStart?(): HeadStart | undefined;
  children: ReactNode;
}

/** The frame of Convert, Resize and Compress, and the button that starts their job. */
export function ToolScreen({
  request,
  isValid,
  takeHeadStart,
  children,
}: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation<Navigation>();
  const confirm = useConfirm();
  const stores = useStores();
  const images = useSelection(selection => selection.images);
  const [isStarting, runAlone] = useOneAtATime();
  const hasStarted = useRef(false);
  const name = t(`common.tools.${request.tool}`);

  // Not sooner, or the screen would empty while it slides away.
  useEffect(
    () => () => {
      if (hasStarted.current) {
        stores.selection.getState().clear();
      }
    },
    [stores],
  );

  async function mayMakeRoom(): Promise<boolean> {
    const count = unsavedItems(
      jobsToDrop(
        stores.jobs.getState().jobs,
        images.length * iconSizesOf(request).length,
      ),
    ).length;
    return (
      count === 0 ||
      confirm({
        title: t('common.historyFull.title'),
        message: t('common.historyFull.message', { count }),
        confirm: t('common.historyFull.confirm'),
        destructive: true,
      })
    );
  }

  async function start() {
    if (!hasStarted.current && (await mayMakeRoom())) {
      hasStarted.current = true;
      const jobId = await stores.jobs
        .getState()
        .start(request, images, takeHeadStart?.());
      navigation.reset(showingProgress(jobId));
    }
  }

  return (
    <Screen
      header={
        <HeaderCard
          title={name}
          detail={dotted(
            t('common.images', { count: images.length }),
            formats.bytes(totalBytes(images)),
          )}
        />
      }
      footer={
        <Button
          label={name}
          disabled={!isValid || isStarting}
          onPress={() => runAlone(start)}
        />
      }
    >
      {children}
    </Screen>
  );
}
