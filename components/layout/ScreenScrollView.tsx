import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useScrollContentStyle } from '@/components/layout/useScrollContentStyle';
import { CARD_GAP } from '@/theme/metrics';

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }]}
      showsVerticalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}
