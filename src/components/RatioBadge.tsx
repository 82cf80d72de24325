import { useFormats } from '../hooks/appContext';
import { Badge } from './Badge';

export function RatioBadge({
  before,
  after,
}: {
  before: number;
  after: number;
}) {
  return (
    <Badge
      tint={after < before ? 'green' : 'grey'}
      label={useFormats().ratio(before, after)}
    />
  );
}
