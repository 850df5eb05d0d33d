import { View } from '@tamagui/core';
import { useWindowDimensions } from 'react-native';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { SliceRow } from '@/features/analysis/SliceRow';
import type { Slice } from '@/features/analysis/useBreakdown';
import { useCardInnerWidth } from '@/hooks/useContentWidth';

/** A narrower column cannot show its name and amount. */
const MIN_COLUMN_WIDTH = 76;

/** Draws columns while their labels fit, and horizontal bars otherwise. */
export function MethodBars({ slices }: { slices: Slice[] }) {
  const width = useCardInnerWidth();
  const { fontScale } = useWindowDimensions();

  if (slices.length * MIN_COLUMN_WIDTH * fontScale <= width) {
    return <ColumnChart columns={slices} width={width} maxBarHeight={116} />;
  }

  const maxValue = Math.max(...slices.map(({ value }) => value));
  return (
    <View>
      {slices.map((slice) => (
        <SliceRow key={slice.key} slice={slice}>
          <View aria-hidden marginBottom={6}>
            <ProgressBar
              label={slice.label}
              fraction={slice.value / maxValue}
              color={slice.color}
            />
          </View>
        </SliceRow>
      ))}
    </View>
  );
}
