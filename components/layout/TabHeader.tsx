import type { ReactNode } from 'react';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { GRID_MAX_FONT_SCALE, GUTTER } from '@/theme/metrics';

export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <SplitRow minHeight={58} paddingHorizontal={GUTTER} paddingTop={4} paddingBottom={10}>
      <Text
        variant="title"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {children}
    </SplitRow>
  );
}
