import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Expense, IsoDate, IsoMonth } from '@/lib/model';
import { listMonthPayments, type Payment } from '@/lib/payments';
import { type GroupTotal, sumPayments, sumPaymentsBy } from '@/lib/totals';

/** The Dashboard's month, and three months each for Calendar and Analysis. */
const MAX_CACHED_MONTH_COUNT = 7;

export interface MonthSummary {
  payments: Payment[];
  totalKrw: number;
  paymentsByDate: Map<IsoDate, Payment[]>;
  categoryTotals: GroupTotal<string>[];
  methodTotals: GroupTotal<string | null>[];
}

function groupPaymentsByDate(payments: readonly Payment[]): Map<IsoDate, Payment[]> {
  const paymentsByDate = new Map<IsoDate, Payment[]>();
  for (const payment of payments) {
    const dayPayments = paymentsByDate.get(payment.date);
    if (dayPayments) dayPayments.push(payment);
    else paymentsByDate.set(payment.date, [payment]);
  }
  return paymentsByDate;
}

export function summarizePayments(payments: Payment[]): MonthSummary {
  return {
    payments,
    totalKrw: sumPayments(payments),
    paymentsByDate: groupPaymentsByDate(payments),
    categoryTotals: sumPaymentsBy(payments, ({ expense }) => expense.categoryId),
    methodTotals: sumPaymentsBy(payments, ({ expense }) => expense.paymentMethodId),
  };
}

const getSummaryCache = memoizeByReference<readonly Expense[], Map<string, MonthSummary>>(
  () => new Map()
);

/** Summarizes the payments of `month`. The most recently used summaries are cached. */
export function getMonthSummary(
  expenses: readonly Expense[],
  month: IsoMonth,
  usdKrwRate: number
): MonthSummary {
  const cache = getSummaryCache(expenses);
  const key = `${month}:${usdKrwRate}`;
  const summary =
    cache.get(key) ?? summarizePayments(listMonthPayments(expenses, month, usdKrwRate));

  // A Map iterates in insertion order, so its first key is the least recently used.
  cache.delete(key);
  cache.set(key, summary);
  const [oldestKey] = cache.keys();
  if (oldestKey && cache.size > MAX_CACHED_MONTH_COUNT) cache.delete(oldestKey);
  return summary;
}
