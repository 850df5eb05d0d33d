import { useMemo } from 'react';
import { PaymentRow } from '@/components/expense/PaymentRow';
import { EmptyCard } from '@/components/feedback/EmptyCard';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { RowGroup } from '@/components/list/RowGroup';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { listUpcomingPayments } from '@/lib/payments';
import { useExpenses, useSetting } from '@/store/householdContext';

const UPCOMING_COUNT = 5;

export function UpcomingPayments() {
  const { t } = useTranslation();
  const { formatNearDate } = useDateFormat();
  const expenses = useExpenses();
  const today = useToday();
  const usdKrwRate = useSetting('usdKrwRate');
  const payments = useMemo(
    () => listUpcomingPayments(expenses, today, usdKrwRate, UPCOMING_COUNT),
    [expenses, today, usdKrwRate]
  );

  return (
    <>
      <SectionHeader title={t('dashboard.upcoming')} />
      {payments.length === 0 ? (
        <EmptyCard message={t('dashboard.noUpcoming')} />
      ) : (
        <RowGroup>
          {payments.map((payment) => (
            <PaymentRow
              key={`${payment.expense.id}:${payment.date}`}
              {...payment}
              caption={formatNearDate(payment.date, 'weekdayMonthDay')}
              showsCountdown
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
