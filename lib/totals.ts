import { listMonths } from '@/lib/dates';
import { diffLists } from '@/lib/diffLists';
import type { Expense, IsoMonth } from '@/lib/model';
import { listMonthPayments, type Payment } from '@/lib/payments';

export function sumPayments(payments: readonly Payment[]): number {
  return payments.reduce((total, payment) => total + payment.amountKrw, 0);
}

export interface GroupTotal<Key> {
  key: Key;
  totalKrw: number;
}

/** Sums `payments` per key, largest total first. */
export function sumPaymentsBy<Key>(
  payments: readonly Payment[],
  getKey: (payment: Payment) => Key
): GroupTotal<Key>[] {
  const totals = new Map<Key, number>();
  for (const payment of payments) {
    const key = getKey(payment);
    totals.set(key, (totals.get(key) ?? 0) + payment.amountKrw);
  }
  return Array.from(totals, ([key, totalKrw]) => ({ key, totalKrw })).sort(
    (first, second) => second.totalKrw - first.totalKrw
  );
}

export interface MonthTotal {
  month: IsoMonth;
  totalKrw: number;
}

export interface YearSummary {
  months: MonthTotal[];
  totalKrw: number;
  averageKrw: number;
}

/**
 * Returns a function that totals twelve months. For a month that it has totalled before,
 * it computes only the payments of the expenses that have changed since.
 */
export function createYearSummarizer(usdKrwRate: number) {
  const cache = new Map<IsoMonth, { expenses: readonly Expense[]; totalKrw: number }>();

  function getMonthTotal(expenses: readonly Expense[], month: IsoMonth): number {
    const previous = cache.get(month) ?? { expenses: [], totalKrw: 0 };
    const { removed, added } = diffLists(previous.expenses, expenses);
    const totalKrw =
      previous.totalKrw -
      sumPayments(listMonthPayments(removed, month, usdKrwRate)) +
      sumPayments(listMonthPayments(added, month, usdKrwRate));
    cache.set(month, { expenses, totalKrw });
    return totalKrw;
  }

  return function summarizeYear(
    expenses: readonly Expense[],
    firstMonth: IsoMonth
  ): YearSummary {
    const months = listMonths(firstMonth, 12).map((month) => ({
      month,
      totalKrw: getMonthTotal(expenses, month),
    }));
    const totalKrw = months.reduce((total, month) => total + month.totalKrw, 0);
    return { months, totalKrw, averageKrw: Math.round(totalKrw / months.length) };
  };
}
