import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/button/PillButton';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PaymentRow } from '@/components/expense/PaymentRow';
import { EmptyCard } from '@/components/feedback/EmptyCard';
import { Card } from '@/components/layout/Card';
import { ScreenList } from '@/components/layout/ScreenList';
import { SplitRow } from '@/components/layout/SplitRow';
import { ListCell } from '@/components/list/ListCell';
import { Text } from '@/components/Text';
import { CategoryLegend } from '@/features/calendar/CategoryLegend';
import { groupPaymentsByDate } from '@/features/calendar/calendarDays';
import { DayDots } from '@/features/calendar/DayDots';
import { useCalendarSelection } from '@/features/calendar/useCalendarSelection';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGroups } from '@/hooks/useGroups';
import { useMonthPayments } from '@/hooks/useMonthPayments';
import { useToday } from '@/hooks/useToday';
import type { Expense, IsoDate } from '@/lib/model';
import { formatKrw } from '@/lib/money';
import type { Payment } from '@/lib/payments';
import { sumPayments } from '@/lib/totals';
import { setCalendarDate, setCalendarMonth } from '@/store/viewStore';
import { CARD_GAP, MIN_TOUCH_SIZE } from '@/theme/metrics';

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
  const { month, date: selectedDate } = useCalendarSelection();
  const monthPayments = useMonthPayments(month);
  const paymentsByDate = useMemo(
    () => groupPaymentsByDate(monthPayments),
    [monthPayments]
  );
  const dayPayments = paymentsByDate.get(selectedDate) ?? [];

  function renderDots(date: IsoDate) {
    return (
      <DayDots
        payments={paymentsByDate.get(date) ?? []}
        getColor={(id) => getCategory(id).color}
      />
    );
  }

  function describeDots(date: IsoDate) {
    const count = paymentsByDate.get(date)?.length;
    return count === undefined ? undefined : t('common.paymentCount', { count });
  }

  function getCaption({ categoryId, paymentMethodId }: Expense): string {
    const { label } = getCategory(categoryId);
    return paymentMethodId === null
      ? label
      : `${label} · ${getPaymentMethod(paymentMethodId).label}`;
  }

  return (
    <ScreenList
      data={dayPayments}
      keyExtractor={({ expense }) => expense.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === dayPayments.length - 1}>
          <PaymentRow payment={item} caption={getCaption(item.expense)} />
        </ListCell>
      )}
      ListHeaderComponent={
        <View gap={CARD_GAP} paddingBottom={6}>
          <Card paddingHorizontal={6} paddingVertical={8}>
            <MonthGrid
              month={month}
              selectedDate={selectedDate}
              onSelect={setCalendarDate}
              renderDayDetail={renderDots}
              describeDayDetail={describeDots}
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
