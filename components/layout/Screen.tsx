import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

const MIN_TOP_PADDING = 12;

/** The canvas with a centred column that starts below the status bar. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      flex={1}
      alignItems="center"
      backgroundColor="canvas"
      paddingTop={Math.max(insets.top, MIN_TOP_PADDING)}
    >
      <View flex={1} width="100%" maxWidth={MAX_CONTENT_WIDTH}>
        {children}
      </View>
    </View>
  );
}
