import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme';

export function Spinner({ label }: { label: string }) {
  return <ActivityIndicator aria-label={label} color={usePalette().primary} />;
}
