import { getMonth } from '@/lib/dates';
import type { Household, IsoDate } from '@/lib/model';
import { listMonthPayments } from '@/lib/payments';
import type { NotificationTarget } from '@/services/reminders/reminderScheduler';

type TapDestination =
  | { screen: 'detail'; expenseId: string }
  | { screen: 'calendar'; date: IsoDate }
  | { screen: 'dashboard'; isTargetMissing: boolean };

export function resolveTapDestination(
  { expenseId, paymentDate }: NotificationTarget,
  { expenses, settings }: Household
): TapDestination {
  if (expenseId !== null) {
    return expenses.some(({ id }) => id === expenseId)
      ? { screen: 'detail', expenseId }
      : { screen: 'dashboard', isTargetMissing: true };
  }
  if (paymentDate === null) return { screen: 'dashboard', isTargetMissing: false };

  const [firstPayment, secondPayment] = listMonthPayments(
    expenses,
    getMonth(paymentDate),
    settings.usdKrwRate
  ).filter(({ date, expense }) => date === paymentDate && expense.reminderOn);

  if (secondPayment) return { screen: 'calendar', date: paymentDate };
  if (firstPayment) return { screen: 'detail', expenseId: firstPayment.expense.id };
  return { screen: 'dashboard', isTargetMissing: true };
}
