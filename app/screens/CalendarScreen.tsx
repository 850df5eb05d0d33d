import { MonthSelector } from '@/components/calendar/MonthSelector';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { PaymentCalendar } from '@/features/calendar/PaymentCalendar';
import { useCalendarSelection } from '@/features/calendar/useCalendarSelection';
import { useTranslation } from '@/hooks/useTranslation';
import { setCalendarMonth } from '@/store/viewStore';

export function CalendarScreen() {
  const { t } = useTranslation();
  const { month } = useCalendarSelection();
  return (
    <Screen>
      <TabHeader title={t('tabs.Calendar')}>
        <MonthSelector month={month} onChange={setCalendarMonth} />
      </TabHeader>
      <PaymentCalendar />
    </Screen>
  );
}
