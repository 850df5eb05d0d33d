import { View } from '@tamagui/core';
import { type DayMarks, MAX_DOT_COUNT } from '@/components/calendar/DayCell';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PaymentRow } from '@/components/expense/PaymentRow';
import { EmptyCard } from '@/components/feedback/EmptyCard';
import { Card } from '@/components/layout/Card';
import { CardList } from '@/components/list/CardList';
import { CategoryLegend } from '@/features/calendar/CategoryLegend';
import { DayHeader } from '@/features/calendar/DayHeader';
import { useCalendarSelection } from '@/features/calendar/useCalendarSelection';
import { useCategoryColors, useGroups } from '@/hooks/useGroups';
import { useMonthSummary, usePrefetchAdjacentMonths } from '@/hooks/useMonthSummary';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense, IsoDate } from '@/lib/model';
import { comparePayments } from '@/lib/payments';
import { setCalendarDate } from '@/store/viewStore';
import { CARD_GAP } from '@/theme/metrics';

/** Only visible rows are rendered, because every tap on a day replaces them all. */
const DRAW_DISTANCE = 0;

export function PaymentCalendar() {
  const { t } = useTranslation();
  const { getCategory, getPaymentMethod } = useGroups();
  const getCategoryColor = useCategoryColors();
  const { month, date: selectedDate } = useCalendarSelection();
  const { paymentsByDate, categoryTotals } = useMonthSummary(month);
  usePrefetchAdjacentMonths(month);
  const dayPayments = [...(paymentsByDate.get(selectedDate) ?? [])].sort(comparePayments);

  function getMarks(date: IsoDate): DayMarks {
    const payments = paymentsByDate.get(date) ?? [];
    const dotColors = payments
      .slice(0, MAX_DOT_COUNT)
      .map(({ expense }) => getCategoryColor(expense.categoryId));
    return { paymentCount: payments.length, dotColors };
  }

  function getCaption({ categoryId, paymentMethodId }: Expense): string {
    const { label } = getCategory(categoryId);
    return paymentMethodId === null
      ? label
      : `${label} · ${getPaymentMethod(paymentMethodId).label}`;
  }

  return (
    <CardList
      items={dayPayments}
      drawDistance={DRAW_DISTANCE}
      getKey={({ expense }) => expense.id}
      renderRow={(payment) => (
        <PaymentRow {...payment} caption={getCaption(payment.expense)} />
      )}
      header={
        <View gap={CARD_GAP} paddingBottom={6}>
          <Card paddingHorizontal={6} paddingVertical={8}>
            <MonthGrid
              month={month}
              selectedDate={selectedDate}
              onSelect={setCalendarDate}
              getMarks={getMarks}
            />
          </Card>
          <CategoryLegend categoryIds={categoryTotals.map(({ key }) => key)} />
          <View gap={6}>
            <DayHeader date={selectedDate} payments={dayPayments} />
            {dayPayments.length === 0 && <EmptyCard message={t('calendar.noPayments')} />}
          </View>
        </View>
      }
    />
  );
}
