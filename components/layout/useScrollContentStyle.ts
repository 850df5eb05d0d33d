import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TAB_OVERLAY_HEIGHT } from '@/theme/metrics';

/** Returns padding that clears the home bar and, in a tab, the bar and floating button. */
export function useScrollContentStyle() {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = insets.bottom + GUTTER + (isInTab ? TAB_OVERLAY_HEIGHT : GUTTER);
  return useMemo(() => ({ paddingHorizontal: GUTTER, paddingBottom }), [paddingBottom]);
}
