import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../../components/Card';
import { RatioBadge } from '../../../components/RatioBadge';
import { Remark, Row } from '../../../components/Row';
import { Thumbnail } from '../../../components/Thumbnail';
import { FORMATS } from '../../../engine/formats';
import type { Outcome } from '../../../engine/types';
import { useFormats } from '../../../hooks/appContext';
import { dimensions, dotted } from '../../../i18n/formats';
import type { ReadableImage } from '../../../stores/selectionStore';
import { usePalette } from '../../../theme';

export function EstimateRow({
  image,
  outcome,
}: {
  image: ReadableImage;
  outcome?: Outcome;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { primary } = usePalette();
  const output = outcome?.skipped ? undefined : outcome;
  const status = t(outcome ? 'common.alreadyOptimised' : 'compress.estimating');
  return (
    <Card aria-live="polite">
      <Row
        leading={<Thumbnail path={image.thumbnail?.path} />}
        title={
          output
            ? formats.beforeAndAfter(image.info.bytes, output.bytes)
            : status
        }
        detail={
          output && dotted(FORMATS[output.format].label, dimensions(output))
        }
        badge={
          output && (
            <RatioBadge before={image.info.bytes} after={output.bytes} />
          )
        }
        trailing={
          !outcome && <ActivityIndicator aria-label={status} color={primary} />
        }
      >
        {outcome?.warning && (
          <Remark tint="amber">
            {t(`result.warnings.${outcome.warning}`)}
          </Remark>
        )}
      </Row>
    </Card>
  );
}
