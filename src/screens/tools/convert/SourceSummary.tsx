import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Thumbnail } from '../../../components/Thumbnail';
import { useFormats } from '../../../hooks/appContext';
import { useReadableImages } from '../useReadableImages';

/** The first image, and how many come with it. */
export function SourceSummary() {
  const formats = useFormats();
  const [first, ...others] = useReadableImages();
  return (
    first && (
      <Card>
        <Row
          leading={<Thumbnail path={first.thumbnail?.path} />}
          title={first.name}
          detail={formats.imageFacts(first.info)}
          badge={
            others.length > 0 && (
              <Badge tint="blue" label={`+${others.length}`} />
            )
          }
        />
      </Card>
    )
  );
}
