import { getCalendarMonth, getLaterDate, toMonthIndex } from '@/lib/dates';
import type { Expense, IsoDate, Money, Terms } from '@/lib/model';
import { convertToKrw } from '@/lib/money';
import { getPayment, type Payment } from '@/lib/payments';
import {
  getDueDate,
  getEarliestDueDate,
  getLatestDueDate,
  getTermsInMonth,
} from '@/lib/schedule';

/** How far ahead the entries of an expense without an end date are listed. */
const OPEN_ENDED_MONTH_COUNT = 60;

/** A date on which a recurring expense is due, whether or not it was skipped. */
export interface DueEntry {
  date: IsoDate;
  regularPrice: Money;
  /** Null if skipped. */
  payment: Payment | null;
  isOverridden: boolean;
  /** Compares `regularPrice` with that of the previous entry. */
  priceChange: 'priceUp' | 'priceDown' | null;
}

function getPriceChange(previous: Money, current: Money, usdKrwRate: number) {
  const difference =
    convertToKrw(current, usdKrwRate) - convertToKrw(previous, usdKrwRate);
  if (difference === 0) return null;
  return difference > 0 ? 'priceUp' : 'priceDown';
}

function getLastListedMonthIndex(expense: Expense, today: IsoDate): number {
  const latestIndex = toMonthIndex(getLatestDueDate(expense));
  if (expense.endDate !== null) return latestIndex;
  const firstUpcomingIndex = toMonthIndex(
    getLaterDate(today, getEarliestDueDate(expense))
  );
  return Math.min(latestIndex, firstUpcomingIndex + OPEN_ENDED_MONTH_COUNT);
}

/** Lists the entries before `today`, newest first, and the later ones, soonest first. */
export function listDueEntries(
  expense: Expense & Terms,
  today: IsoDate,
  usdKrwRate: number
) {
  const entries: DueEntry[] = [];
  const lastIndex = getLastListedMonthIndex(expense, today);

  for (
    let index = toMonthIndex(getEarliestDueDate(expense));
    index <= lastIndex;
    index++
  ) {
    const month = getCalendarMonth(index);
    const date = getDueDate(expense, month);
    if (date === null) continue;

    const regularPrice = getTermsInMonth(expense, month.isoMonth);
    const previousPrice = entries.at(-1)?.regularPrice ?? regularPrice;
    entries.push({
      date,
      regularPrice,
      payment: getPayment(expense, month, usdKrwRate),
      isOverridden: month.isoMonth in expense.overrides,
      priceChange: getPriceChange(previousPrice, regularPrice, usdKrwRate),
    });
  }

  return {
    past: entries.filter(({ date }) => date < today).reverse(),
    upcoming: entries.filter(({ date }) => date >= today),
  };
}

export function listEntryPayments(entries: readonly DueEntry[]): Payment[] {
  return entries.flatMap(({ payment }) => payment ?? []);
}
