import { useWindowDimensions } from 'react-native';
import { metrics } from '../theme';

/** The screen's width, as if larger text had made it narrower. */
function useWidthForText(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, metrics.column) / fontScale;
}

/** The smallest phones, or somewhat larger text. */
export const useIsNarrow = () => useWidthForText() < 350;

/** Large text: things side by side must stack. */
export const useIsCramped = () => useWidthForText() < 290;
