import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Swipeable } from 'react-native-gesture-handler';
import { commandable } from '../../components/accessibility';
import { Badge } from '../../components/Badge';
import { TrashIcon } from '../../components/icons';
import { Chevron, Row } from '../../components/Row';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useFormats } from '../../hooks/appContext';
import { dotted } from '../../i18n/formats';
import { byteTotals, thumbnailOf } from '../../jobs/jobState';
import type { Job } from '../../jobs/model';
import { themedStyles, usePalette } from '../../theme';

interface Props {
  job: Job;
  isGone: boolean;
  onOpen(job: Job): void;
  onDelete(job: Job): void;
}

function StatusBadge({ job, isGone }: Pick<Props, 'job' | 'isGone'>) {
  const { t } = useTranslation();
  if (isGone || job.status === 'cancelled') {
    return (
      <Badge
        tint="grey"
        label={t(isGone ? 'history.gone' : 'common.cancelled')}
      />
    );
  }
  const count = job.items.filter(item => item.status === 'failed').length;
  return (
    <Badge
      tint={job.status === 'failed' ? 'red' : 'amber'}
      label={t('history.failed', { count })}
    />
  );
}

export const JobRow = memo(({ job, isGone, onOpen, onDelete }: Props) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { onPrimary } = usePalette();
  const title = dotted(
    t(`common.tools.${job.tool}`),
    t('common.images', { count: job.items.length }),
  );
  const { saved } = byteTotals(job);
  // In a browser the end of a swipe is also a press.
  const isSliding = useRef(false);
  const startSliding = () => (isSliding.current = true);
  const stopSliding = () => (isSliding.current = false);

  const renderDelete = () => (
    <Touchable
      aria-label={t('history.deleteJob', { job: title })}
      style={styles.delete}
      onPress={() => onDelete(job)}
    >
      <TrashIcon size={20} color={onPrimary} />
    </Touchable>
  );

  return (
    <Swipeable
      renderRightActions={renderDelete}
      overshootRight={false}
      onSwipeableOpenStartDrag={startSliding}
      onSwipeableCloseStartDrag={startSliding}
      onSwipeableOpen={stopSliding}
      onSwipeableClose={stopSliding}
      childrenContainerStyle={styles.face}
    >
      <Touchable
        onPress={() => isSliding.current || onOpen(job)}
        {...commandable(
          [{ name: 'Delete', label: t('history.delete') }],
          command => command === 'Delete' && onDelete(job),
        )}
      >
        <Row
          leading={<Thumbnail broken path={thumbnailOf(job)} />}
          title={title}
          detail={dotted(
            formats.time(job.createdAt),
            saved !== 0 && formats.saving(saved),
          )}
          badge={
            (isGone || job.status !== 'done') && (
              <StatusBadge job={job} isGone={isGone} />
            )
          }
          trailing={!isGone && job.status === 'done' && <Chevron />}
        />
      </Touchable>
    </Swipeable>
  );
});

const useStyles = themedStyles(palette => ({
  face: { backgroundColor: palette.solid },
  delete: { width: 72, alignItems: 'center', backgroundColor: palette.danger },
}));
