import { listMonths } from '@/lib/dates';
import type { Expense, IsoMonth } from '@/lib/model';
import { listMonthPayments, type Payment } from '@/lib/payments';

export function sumPayments(payments: readonly Payment[]): number {
  return payments.reduce((total, payment) => total + payment.amountKrw, 0);
}

interface GroupTotal<Key> {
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

/** Returns a function that totals twelve months. It computes each month only once. */
export function createYearSummarizer(expenses: readonly Expense[], usdKrwRate: number) {
  const totalsByMonth = new Map<IsoMonth, number>();

  function getMonthTotal(month: IsoMonth): number {
    const totalKrw =
      totalsByMonth.get(month) ??
      sumPayments(listMonthPayments(expenses, month, usdKrwRate));
    totalsByMonth.set(month, totalKrw);
    return totalKrw;
  }

  return function summarizeYear(firstMonth: IsoMonth): YearSummary {
    const months = listMonths(firstMonth, 12).map((month) => ({
      month,
      totalKrw: getMonthTotal(month),
    }));
    const totalKrw = months.reduce((total, month) => total + month.totalKrw, 0);
    return { months, totalKrw, averageKrw: Math.round(totalKrw / months.length) };
  };
}
