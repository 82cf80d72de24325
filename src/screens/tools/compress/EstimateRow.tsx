import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Measurements } from '../../../components/Measurements';
import { Remark, Row } from '../../../components/Row';
import { Spinner } from '../../../components/Spinner';
import { Thumbnail } from '../../../components/Thumbnail';
import type { Outcome } from '../../../engine/types';
import type { ReadableImage } from '../../../stores/selectionStore';
import { formatLabel } from '../formatLabel';

export function EstimateRow({
  image,
  outcome,
}: {
  image: ReadableImage;
  outcome?: Outcome;
}) {
  const { t } = useTranslation();
  const output = outcome?.skipped ? undefined : outcome;
  const status = t(outcome ? 'common.alreadyOptimised' : 'compress.estimating');
  return (
    <Card aria-live="polite">
      <Row
        leading={<Thumbnail path={image.thumbnail?.path} />}
        title={output ? formatLabel(output.format) : status}
        trailing={!outcome && <Spinner label={status} />}
      >
        {output && (
          <Measurements sourceBytes={image.info.bytes} output={output} />
        )}
        {outcome?.warning && (
          <Remark tint="amber">
            {t(`result.warnings.${outcome.warning}`)}
          </Remark>
        )}
      </Row>
    </Card>
  );
}
