import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme';

export function Spinner({ label }: { label: string }) {
  return (
    <ActivityIndicator
      accessibilityLabel={label}
      color={usePalette().primary}
    />
  );
}
