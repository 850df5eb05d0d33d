import { addMonths, getMonth } from '@/lib/dates';
import type { Expense, IsoMonth, PastTerms, Terms } from '@/lib/model';
import { getTermsInMonth } from '@/lib/schedule';

function areTermsEqual(first: Terms, second: Terms): boolean {
  return (
    first.amount === second.amount &&
    first.currency === second.currency &&
    first.billingDay === second.billingDay &&
    first.intervalMonths === second.intervalMonths
  );
}

/** Lists the terms of all months before `month`. */
function listTermsBefore(expense: Expense & Terms, month: IsoMonth): PastTerms[] {
  if (month <= getMonth(expense.startDate)) return [];
  const { amount, currency, billingDay, intervalMonths } = getTermsInMonth(
    expense,
    addMonths(month, -1)
  );
  return [
    ...expense.pastTerms.filter(({ untilMonth }) => untilMonth < month),
    { amount, currency, billingDay, intervalMonths, untilMonth: month },
  ];
}

/** Applies `changes` to `fromMonth` and all later months. Earlier ones are unchanged. */
export function changeTerms(
  expense: Expense & Terms,
  changes: Partial<Terms>,
  fromMonth: IsoMonth
): Expense & Terms {
  const latest = { ...expense, ...changes };
  const laterTerms = expense.pastTerms
    .filter(({ untilMonth }) => untilMonth > fromMonth)
    .map((terms) => ({ ...terms, ...changes }));

  const pastTerms = [...listTermsBefore(expense, fromMonth), ...laterTerms].filter(
    (terms, index, allTerms) => !areTermsEqual(terms, allTerms[index + 1] ?? latest)
  );
  return { ...latest, pastTerms };
}
