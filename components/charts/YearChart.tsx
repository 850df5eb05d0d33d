import { View } from '@tamagui/core';
import { useState } from 'react';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { FittedText } from '@/components/FittedText';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { useCardInnerWidth } from '@/hooks/useContentWidth';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { IsoMonth } from '@/lib/model';
import { formatKrw } from '@/lib/money';
import type { MonthTotal, YearSummary } from '@/lib/totals';

interface YearChartProps {
  summary: YearSummary;
  caption?: string;
  maxBarHeight: number;
}

/** Twelve monthly totals. The largest month is highlighted until another is tapped. */
export function YearChart({ summary, caption, maxBarHeight }: YearChartProps) {
  const colors = useColors();
  const width = useCardInnerWidth();
  const { formatDate, formatNarrowMonth } = useDateFormat();
  const { months, totalKrw } = summary;
  const [tappedMonth, setTappedMonth] = useState<IsoMonth | null>(null);

  const highlighted =
    months.find(({ month }) => month === tappedMonth) ??
    months.reduce((largest, entry) =>
      entry.totalKrw > largest.totalKrw ? entry : largest
    );
  const describeMonth = (entry: MonthTotal) =>
    `${formatDate(entry.month, 'shortMonthYear')} · ${formatKrw(entry.totalKrw)}`;

  const columns = months.map((entry) => ({
    key: entry.month,
    value: entry.totalKrw,
    color: entry === highlighted ? colors.chartAccent : colors.inactive,
    label: formatNarrowMonth(entry.month),
    description: describeMonth(entry),
    onPress: () => setTappedMonth(entry.month),
  }));

  return (
    <View gap={8}>
      <SplitRow>
        <FittedText fontSize={22} maxWidth={width}>
          {formatKrw(totalKrw)}
        </FittedText>
        <View alignItems="flex-end" marginLeft="auto" flexShrink={1}>
          {caption !== undefined && <Text variant="small">{caption}</Text>}
          <Text variant="smallStrong" color="accentText">
            {describeMonth(highlighted)}
          </Text>
        </View>
      </SplitRow>
      <ColumnChart columns={columns} width={width} maxBarHeight={maxBarHeight} />
    </View>
  );
}
