import {
  type CalendarMonth,
  getCalendarMonth,
  getClampedDate,
  getLaterDate,
  getMonth,
  MAX_DATE,
  toMonthIndex,
} from '@/lib/dates';
import type { Expense, IsoDate, IsoMonth, Pause, Terms } from '@/lib/model';

/** True for a recurring expense that has an amount. */
export function hasTerms(expense: Expense): expense is Expense & Terms {
  return expense.amount !== null && expense.billingDay !== null;
}

export function getTermsInMonth(expense: Expense & Terms, month: IsoMonth): Terms {
  for (const terms of expense.pastTerms) {
    if (month < terms.untilMonth) return terms;
  }
  return expense;
}

/** Returns the lower bound of the payment dates of `expense`. */
export function getEarliestDueDate({ startDate, trialEndDate }: Expense): IsoDate {
  return trialEndDate === null ? startDate : getLaterDate(startDate, trialEndDate);
}

/** Returns the upper bound of the payment dates of `expense`. */
export function getLatestDueDate(expense: Expense): IsoDate {
  const endDate = expense.date ?? expense.endDate ?? MAX_DATE;
  const lastPause = expense.pauses.at(-1);
  const isPausedToEnd = lastPause?.resumeDate === null && lastPause.fromDate < endDate;
  return isPausedToEnd ? lastPause.fromDate : endDate;
}

/** Returns the first month in which `billingDay` falls on or after `startDate`. */
export function getFirstBillingMonth(
  startDate: IsoDate,
  billingDay: number
): CalendarMonth {
  const startMonth = getCalendarMonth(toMonthIndex(startDate));
  const isDueInStartMonth = getClampedDate(startMonth, billingDay) >= startDate;
  return isDueInStartMonth ? startMonth : getCalendarMonth(startMonth.index + 1);
}

function isInPause({ fromDate, resumeDate }: Pause, date: IsoDate): boolean {
  return date >= fromDate && (resumeDate === null || date < resumeDate);
}

/**
 * Returns the index of the month that the cycle in effect in `month` is counted from:
 * that of the first payment, or of the latest change of `intervalMonths`.
 */
function getCycleStartIndex(expense: Expense & Terms, month: IsoMonth): number {
  const earliestDate = getEarliestDueDate(expense);
  const { billingDay } = getTermsInMonth(expense, getMonth(earliestDate));
  let startIndex = getFirstBillingMonth(earliestDate, billingDay).index;

  for (const { untilMonth, intervalMonths } of expense.pastTerms) {
    if (untilMonth > month) break;
    if (getTermsInMonth(expense, untilMonth).intervalMonths !== intervalMonths) {
      startIndex = Math.max(startIndex, toMonthIndex(untilMonth));
    }
  }
  return startIndex;
}

/** Returns the date on which `expense` is due in `month`, ignoring its overrides. */
export function getDueDate(
  expense: Expense & Terms,
  month: CalendarMonth
): IsoDate | null {
  const { billingDay, intervalMonths } = getTermsInMonth(expense, month.isoMonth);
  const date = getClampedDate(month, billingDay);

  if (date < getEarliestDueDate(expense)) return null;
  if (expense.endDate !== null && date > expense.endDate) return null;
  for (const pause of expense.pauses) {
    if (isInPause(pause, date)) return null;
  }
  if (intervalMonths === 1) return date;

  const elapsedMonths = month.index - getCycleStartIndex(expense, month.isoMonth);
  return elapsedMonths % intervalMonths === 0 ? date : null;
}
