import { useWindowDimensions } from 'react-native';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/metrics';

/** Returns the width of a card that spans the screen. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
}

/** Returns the width inside the padding of a card that spans the screen. */
export function useCardInnerWidth(): number {
  return useContentWidth() - 2 * GUTTER;
}
