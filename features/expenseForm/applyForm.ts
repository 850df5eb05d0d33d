import type { FormValues } from '@/features/expenseForm/formSchema';
import { parseAmount } from '@/lib/amountParser';
import { getFirstDate, getMonth, MIN_DATE } from '@/lib/dates';
import { convertToOneTime } from '@/lib/lifecycle';
import type { Expense, IsoMonth, Terms } from '@/lib/model';
import { hasPaymentBefore } from '@/lib/payments';
import { hasTerms } from '@/lib/schedule';
import { changeTerms } from '@/lib/terms';
import { normalizeText } from '@/lib/text';

/** The `changeFromMonth` that corrects every month. */
export const ALL_MONTHS: IsoMonth = getMonth(MIN_DATE);

function getAmount({ amountText, currency }: FormValues): number {
  const result = parseAmount(amountText, currency);
  if (!result.ok) throw new Error(`amountText is invalid: ${result.error}`);
  return result.amount;
}

/** Returns the edits of price and interval, whose first month the user can choose. */
function getDatedChanges(terms: Terms, values: FormValues): Partial<Terms> {
  const { currency, intervalMonths } = values;
  const amount = getAmount(values);
  const hasPriceChanged = amount !== terms.amount || currency !== terms.currency;
  return {
    ...(hasPriceChanged && { amount, currency }),
    ...(intervalMonths !== terms.intervalMonths && { intervalMonths }),
  };
}

export function hasEarlierPayments(expense: Expense, currentMonth: IsoMonth): boolean {
  return (
    expense.kind === 'recurring' && hasPaymentBefore(expense, getFirstDate(currentMonth))
  );
}

export type HistoryChange = 'price' | 'interval' | 'kind';

/** Returns what changed, if saving the valid `values` could alter earlier months. */
export function findHistoryChange(
  expense: Expense,
  values: FormValues,
  currentMonth: IsoMonth
): HistoryChange | null {
  if (!hasTerms(expense) || !hasEarlierPayments(expense, currentMonth)) return null;
  if (values.kind === 'one_time') return 'kind';
  const changes = getDatedChanges(expense, values);
  if (changes.intervalMonths !== undefined) return 'interval';
  return changes.amount === undefined ? null : 'price';
}

interface ApplyOptions {
  currentMonth: IsoMonth;
  /** The first month of a changed price or interval. */
  changeFromMonth: IsoMonth;
}

/** Returns `expense` with the valid `values` applied. */
export function applyFormValues(
  expense: Expense,
  values: FormValues,
  { currentMonth, changeFromMonth }: ApplyOptions
): Expense {
  const { amountText: _amountText, ...fields } = values;
  const edited: Expense = {
    ...expense,
    ...fields,
    amount: getAmount(values),
    name: normalizeText(values.name),
    memo: normalizeText(values.memo),
  };

  if (values.kind === 'one_time') return convertToOneTime(edited, values.date);
  if (!hasTerms(expense)) return { ...edited, date: null };

  const repriced = changeTerms(
    expense,
    getDatedChanges(expense, values),
    changeFromMonth
  );
  // A moved billing day never applies to earlier months: it could cross their start or
  // end date and add or remove a payment.
  const { billingDay } = values;
  const { pastTerms } =
    billingDay === expense.billingDay
      ? repriced
      : changeTerms(repriced, { billingDay }, currentMonth);
  return { ...edited, date: null, pastTerms };
}
