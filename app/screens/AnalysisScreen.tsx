import { MonthSelector } from '@/components/calendar/MonthSelector';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Analysis } from '@/features/analysis/Analysis';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonth } from '@/lib/dates';
import { setAnalysisMonth, useViewStore } from '@/store/viewStore';

export function AnalysisScreen() {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const month = useViewStore(({ analysisMonth }) => analysisMonth) ?? currentMonth;
  return (
    <Screen>
      <TabHeader title={t('tabs.Analysis')}>
        <MonthSelector month={month} onChange={setAnalysisMonth} />
      </TabHeader>
      <Analysis month={month} />
    </Screen>
  );
}
