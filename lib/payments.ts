import {
  addMonths,
  type CalendarMonth,
  getCalendarMonth,
  getFirstDate,
  getLaterDate,
  getMonth,
  toMonthIndex,
} from '@/lib/dates';
import type { Expense, IsoDate, IsoMonth, Money } from '@/lib/model';
import { convertToKrw, MIN_USD_KRW_RATE } from '@/lib/money';
import {
  getDueDate,
  getEarliestDueDate,
  getLatestDueDate,
  getTermsInMonth,
  hasTerms,
} from '@/lib/schedule';

export interface Payment extends Money {
  expense: Expense;
  date: IsoDate;
  amountKrw: number;
}

function createPayment(
  expense: Expense,
  date: IsoDate,
  price: Money,
  usdKrwRate: number
): Payment {
  const { amount, currency } = price;
  return { expense, date, amount, currency, amountKrw: convertToKrw(price, usdKrwRate) };
}

/**
 * Returns the payment of `expense` in `month`; there is at most one. Totals, calendar,
 * charts, history and reminders all derive from this function.
 */
export function getPayment(
  expense: Expense,
  month: CalendarMonth,
  usdKrwRate: number
): Payment | null {
  if (!hasTerms(expense)) {
    const { amount, currency, date } = expense;
    if (amount === null || !date?.startsWith(month.isoMonth)) return null;
    return createPayment(expense, date, { amount, currency }, usdKrwRate);
  }

  const date = getDueDate(expense, month);
  const override = expense.overrides[month.isoMonth];
  if (date === null || override === 'skipped') return null;
  const price = override ?? getTermsInMonth(expense, month.isoMonth);
  return createPayment(expense, date, price, usdKrwRate);
}

/** Orders by date and, within a day, by descending amount in won. */
export function comparePayments(first: Payment, second: Payment): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return second.amountKrw - first.amountKrw;
}

/** Lists the payments of `month` in the order of `expenses`. */
export function listMonthPayments(
  expenses: readonly Expense[],
  month: IsoMonth,
  usdKrwRate: number
): Payment[] {
  const calendarMonth = getCalendarMonth(toMonthIndex(month));
  const payments: Payment[] = [];
  for (const expense of expenses) {
    const payment = getPayment(expense, calendarMonth, usdKrwRate);
    if (payment) payments.push(payment);
  }
  return payments;
}

/** Returns the first payment of `expense` on or after `fromDate`. */
export function findNextPayment(
  expense: Expense,
  fromDate: IsoDate,
  usdKrwRate: number
): Payment | null {
  if (expense.amount === null) return null;
  const earliestDate = getLaterDate(getEarliestDueDate(expense), fromDate);
  const latestDate = getLatestDueDate(expense);

  let month = getCalendarMonth(toMonthIndex(earliestDate));
  while (month.isoMonth <= latestDate) {
    const payment = getPayment(expense, month, usdKrwRate);
    if (payment && payment.date >= fromDate) return payment;
    month = getCalendarMonth(month.index + 1);
  }
  return null;
}

export function hasPaymentBefore(expense: Expense, date: IsoDate): boolean {
  // The rate affects amounts only.
  const firstPayment = findNextPayment(expense, expense.startDate, MIN_USD_KRW_RATE);
  return firstPayment !== null && firstPayment.date < date;
}

/** Returns the payment of the same expense that follows `payment`. */
export function findFollowingPayment(
  payment: Payment,
  usdKrwRate: number
): Payment | null {
  const nextMonth = addMonths(getMonth(payment.date), 1);
  return findNextPayment(payment.expense, getFirstDate(nextMonth), usdKrwRate);
}

/** Lists the first `limit` payments on or after `fromDate`, across months. */
export function listUpcomingPayments(
  expenses: readonly Expense[],
  fromDate: IsoDate,
  usdKrwRate: number,
  limit: number
): Payment[] {
  let upcoming: Payment[] = [];
  for (const expense of expenses) {
    let payment = findNextPayment(expense, fromDate, usdKrwRate);
    while (payment) {
      const lastPayment = upcoming[limit - 1];
      if (lastPayment && comparePayments(payment, lastPayment) >= 0) break;
      upcoming = [...upcoming, payment].sort(comparePayments).slice(0, limit);
      payment = findFollowingPayment(payment, usdKrwRate);
    }
  }
  return upcoming;
}
