import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, useMemo } from 'react';
import { PillButton } from '@/components/button/PillButton';
import { type DayMarks, MAX_DOT_COUNT } from '@/components/calendar/DayDots';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PaymentRow } from '@/components/expense/PaymentRow';
import { EmptyCard } from '@/components/feedback/EmptyCard';
import { Card } from '@/components/layout/Card';
import { SplitRow } from '@/components/layout/SplitRow';
import { CardList } from '@/components/list/CardList';
import { Text } from '@/components/Text';
import { CategoryLegend } from '@/features/calendar/CategoryLegend';
import { groupPaymentsByDate } from '@/features/calendar/calendarDays';
import { useCalendarSelection } from '@/features/calendar/useCalendarSelection';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useCategoryColors, useGroups } from '@/hooks/useGroups';
import { useMonthPayments } from '@/hooks/useMonthPayments';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense, IsoDate } from '@/lib/model';
import { formatKrw } from '@/lib/money';
import { comparePayments, type Payment } from '@/lib/payments';
import { sumPayments } from '@/lib/totals';
import { setCalendarDate, setCalendarMonth } from '@/store/viewStore';
import { CARD_GAP, MIN_TOUCH_SIZE } from '@/theme/metrics';

/** Small, because every tap on a day replaces all rendered rows. */
const DRAW_DISTANCE = 30;
/** The rows that fit below the grid on a phone. */
const VISIBLE_ROW_COUNT = 4;

function DayHeader({ date, payments }: { date: IsoDate; payments: Payment[] }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const isToday = useToday() === date;
  return (
    <SplitRow minHeight={MIN_TOUCH_SIZE} paddingHorizontal={2}>
      <XStack alignItems="center" flexWrap="wrap" flexShrink={1} columnGap={10}>
        <Text variant="section" role="heading" aria-level={2}>
          {formatDate(date, 'weekdayMonthDay')}
        </Text>
        {!isToday && (
          <PillButton
            tone="tinted"
            leadingIcon={Undo2}
            label={t('calendar.backToToday')}
            onPress={() => setCalendarMonth(null)}
          />
        )}
      </XStack>
      {payments.length > 0 && (
        <Text variant="section" testID="day-total">
          {formatKrw(sumPayments(payments))}
        </Text>
      )}
    </SplitRow>
  );
}

export function PaymentCalendar() {
  const { t } = useTranslation();
  const { getCategory, getPaymentMethod } = useGroups();
  const getCategoryColor = useCategoryColors();
  const { month, date: selectedDate } = useCalendarSelection();
  const monthPayments = useMonthPayments(month);
  const paymentsByDate = useMemo(
    () => groupPaymentsByDate(monthPayments),
    [monthPayments]
  );
  const dayPayments = [...(paymentsByDate.get(selectedDate) ?? [])].sort(comparePayments);

  // After a change of day, the off-screen rows follow in a second render.
  const isDateSettled = useDeferredValue(selectedDate) === selectedDate;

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
      data={isDateSettled ? dayPayments : dayPayments.slice(0, VISIBLE_ROW_COUNT)}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ expense }) => expense.id}
      renderRow={(payment) => (
        <PaymentRow {...payment} caption={getCaption(payment.expense)} />
      )}
      ListHeaderComponent={
        <View gap={CARD_GAP} paddingBottom={6}>
          <Card paddingHorizontal={6} paddingVertical={8}>
            <MonthGrid
              month={month}
              selectedDate={selectedDate}
              onSelect={setCalendarDate}
              getMarks={getMarks}
            />
          </Card>
          <CategoryLegend payments={monthPayments} />
          <DayHeader date={selectedDate} payments={dayPayments} />
        </View>
      }
      ListEmptyComponent={<EmptyCard message={t('calendar.noPayments')} />}
    />
  );
}
