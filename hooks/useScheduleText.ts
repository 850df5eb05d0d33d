import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { getCurrentTerms } from '@/lib/lifecycle';
import { type Expense, LAST_BILLING_DAY } from '@/lib/model';
import { findNextPayment } from '@/lib/payments';
import { useSetting } from '@/store/householdContext';

/** Returns text such as "Monthly on the 8th". */
export function useScheduleText(expense: Expense): string {
  const { t } = useTranslation();
  const { formatDate, formatDayOrdinal } = useDateFormat();
  const today = useToday();
  const nextPayment = findNextPayment(expense, today, useSetting('usdKrwRate'));
  const { billingDay, intervalMonths } =
    getCurrentTerms(expense, nextPayment, today) ?? expense;

  if (billingDay === null) {
    return t('expense.oneTimeOn', { date: formatDate(expense.startDate, 'fullDate') });
  }
  if (intervalMonths === 12 && nextPayment) {
    return t('expense.yearlyOn', { date: formatDate(nextPayment.date, 'monthDay') });
  }
  const interval = t(`expense.interval.${intervalMonths}`);
  return billingDay === LAST_BILLING_DAY
    ? t('expense.scheduleOnLastDay', { interval })
    : t('expense.scheduleOnDay', { interval, day: formatDayOrdinal(billingDay) });
}
