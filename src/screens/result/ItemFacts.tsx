import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Measurements } from '../../components/Measurements';
import { Remark, Row } from '../../components/Row';
import { Thumbnail } from '../../components/Thumbnail';
import { fileNameOf } from '../../engine/cachePath';
import { useFormats } from '../../hooks/appContext';
import { dimensions, dotted } from '../../i18n/formats';
import { outputOf } from '../../jobs/itemState';
import type { JobItem } from '../../jobs/model';

/** What became of one item, in words and figures. */
export const ItemFacts = memo(
  ({ item, isGone }: { item: JobItem; isGone: boolean }) => {
    const { t } = useTranslation();
    const formats = useFormats();
    const output = outputOf(item);
    const { status, sourceBytes, errorCode, warning } = item;
    const isOptimised = item.skipReason === 'optimised';
    return (
      <Row
        leading={<Thumbnail broken path={item.thumbnailUri} />}
        title={output ? fileNameOf(output.path) : item.sourceName}
        detail={
          output && isOptimised
            ? dotted(formats.bytes(output.bytes), dimensions(output))
            : undefined
        }
        badge={
          status !== 'done' && (
            <Badge
              tint={errorCode ? 'red' : 'grey'}
              label={t(`progress.status.${status}`)}
            />
          )
        }
      >
        {output && !isOptimised && (
          <Measurements sourceBytes={sourceBytes} output={output} />
        )}
        {errorCode && (
          <Remark tint="red">
            {formats.error(errorCode, item.sourceFormat)}
          </Remark>
        )}
        {isOptimised && (
          <Remark tint="green">{t('common.alreadyOptimised')}</Remark>
        )}
        {isOptimised && !output && (
          <Remark tint="grey">{t('result.noCopy')}</Remark>
        )}
        {warning && (
          <Remark tint="amber">{t(`result.warnings.${warning}`)}</Remark>
        )}
        {item.animated && status === 'done' && (
          <Remark tint="amber">{t('result.firstFrame')}</Remark>
        )}
        {isGone && <Remark tint="amber">{t('result.fileGone')}</Remark>}
        {item.savedToGallery && (
          <Remark tint="green">{t('result.inGallery')}</Remark>
        )}
      </Row>
    );
  },
);
