import { useWindowDimensions } from 'react-native';
import { metrics } from '../theme';

/** Whether the screen, at the user's text size, is narrower than a layout needs. */
export function useIsCramped(neededWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, metrics.column) / fontScale < neededWidth;
}
