import { View } from '@tamagui/core';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import { DONUT_CENTER_WIDTH, DonutChart } from '@/components/charts/DonutChart';
import { YearChart } from '@/components/charts/YearChart';
import { FittedText } from '@/components/FittedText';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Text } from '@/components/Text';
import { MethodBars } from '@/features/analysis/MethodBars';
import { SliceRow } from '@/features/analysis/SliceRow';
import { useBreakdown } from '@/features/analysis/useBreakdown';
import { useTranslation } from '@/hooks/useTranslation';
import { useYearSummary } from '@/hooks/useYearSummary';
import { addMonths } from '@/lib/dates';
import type { IsoMonth } from '@/lib/model';
import { formatKrw } from '@/lib/money';

function ChartCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card role="group" aria-label={title} gap={8} paddingBottom={12}>
      <Text variant="bodyStrong" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

function MonthBreakdown({ month }: { month: IsoMonth }) {
  const { t } = useTranslation();
  const { monthTotalKrw, categorySlices, methodSlices } = useBreakdown(month);

  if (monthTotalKrw === 0) {
    return (
      <EmptyState
        icon={ChartPie}
        title={t('analysis.emptyTitle')}
        message={t('analysis.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ChartCard title={t('analysis.byCategory')}>
        <DonutChart segments={categorySlices}>
          <Text variant="caption">{t('analysis.total')}</Text>
          <FittedText testID="analysis-total" fontSize={21} maxWidth={DONUT_CENTER_WIDTH}>
            {formatKrw(monthTotalKrw)}
          </FittedText>
        </DonutChart>
        <View>
          {categorySlices.map((slice) => (
            <SliceRow key={slice.key} slice={slice} />
          ))}
        </View>
      </ChartCard>
      <ChartCard title={t('analysis.byMethod')}>
        <MethodBars slices={methodSlices} />
      </ChartCard>
    </>
  );
}

export function Analysis({ month }: { month: IsoMonth }) {
  const { t } = useTranslation();
  const trend = useYearSummary(addMonths(month, -11));
  return (
    <ScreenScrollView>
      <MonthBreakdown month={month} />
      {trend.totalKrw > 0 && (
        <ChartCard title={t('analysis.trend')}>
          <YearChart summary={trend} maxBarHeight={96} />
        </ChartCard>
      )}
    </ScreenScrollView>
  );
}
