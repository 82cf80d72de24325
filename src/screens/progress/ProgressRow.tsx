import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Remark, Row } from '../../components/Row';
import { Thumbnail } from '../../components/Thumbnail';
import { useFormats } from '../../hooks/appContext';
import { dotted } from '../../i18n/formats';
import type { JobItem } from '../../jobs/model';
import type { Tint } from '../../theme';

const TINTS: Record<JobItem['status'], Tint> = {
  queued: 'grey',
  processing: 'blue',
  done: 'green',
  failed: 'red',
  skipped: 'grey',
};

export const ProgressRow = memo(({ item }: { item: JobItem }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { status, sourceBytes, outputBytes, iconSize, errorCode } = item;
  const bytes =
    status === 'done' && outputBytes
      ? formats.beforeAndAfter(sourceBytes, outputBytes)
      : formats.bytes(sourceBytes);
  return (
    <Row
      leading={
        <Thumbnail path={item.thumbnailUri} broken={status === 'failed'} />
      }
      title={item.sourceName}
      detail={dotted(
        sourceBytes > 0 && bytes,
        iconSize !== null && `${iconSize} px`,
        item.skipReason === 'optimised' && t('common.alreadyOptimised'),
      )}
      badge={
        <Badge tint={TINTS[status]} label={t(`progress.status.${status}`)} />
      }
    >
      {errorCode && (
        <Remark tint="red">
          {formats.error(errorCode, item.sourceFormat)}
        </Remark>
      )}
    </Row>
  );
});
