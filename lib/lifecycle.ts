import { addDays, getLaterDate, getMonth } from '@/lib/dates';
import type {
  Expense,
  IsoDate,
  IsoMonth,
  Money,
  Pause,
  PaymentOverride,
  Terms,
} from '@/lib/model';
import type { Payment } from '@/lib/payments';
import { getTermsInMonth, hasTerms } from '@/lib/schedule';

/** `past` is the final status of a one-time expense, `ended` that of a recurring one. */
export type ExpenseStatus =
  'needsAmount' | 'trial' | 'active' | 'paused' | 'ended' | 'past';

/** Returns the pause that is in effect on `today` or starts later. */
export function findUnfinishedPause(expense: Expense, today: IsoDate): Pause | undefined {
  return expense.pauses.find(
    ({ resumeDate }) => resumeDate === null || resumeDate > today
  );
}

export function getExpenseStatus(
  expense: Expense,
  nextPayment: Payment | null,
  today: IsoDate
): ExpenseStatus {
  if (expense.amount === null) return 'needsAmount';
  if (expense.kind === 'one_time') return nextPayment ? 'active' : 'past';

  const pause = findUnfinishedPause(expense, today);
  if (!nextPayment) {
    const hasReachedEndDate = expense.endDate !== null && expense.endDate <= today;
    return pause && !hasReachedEndDate ? 'paused' : 'ended';
  }
  if (pause && pause.fromDate <= today) return 'paused';
  return expense.trialEndDate !== null && today < expense.trialEndDate
    ? 'trial'
    : 'active';
}

/** Returns the terms of the next payment or, without one, of this month. */
export function getCurrentTerms(
  expense: Expense,
  nextPayment: Payment | null,
  today: IsoDate
): Terms | null {
  if (!hasTerms(expense)) return null;
  return getTermsInMonth(expense, getMonth(nextPayment?.date ?? today));
}

/** Returns the current price of any kind of expense, ignoring overrides. */
export function getRegularPrice(
  expense: Expense,
  nextPayment: Payment | null,
  today: IsoDate
): Money | null {
  const { amount, currency } = getCurrentTerms(expense, nextPayment, today) ?? expense;
  return amount === null ? null : { amount, currency };
}

/** `pause` must not start before the last pause of `expense` has ended. */
export function pauseExpense(expense: Expense, pause: Pause): Expense {
  return { ...expense, pauses: [...expense.pauses, pause] };
}

/** Ends the current pause on `today`, or removes one that has not begun. */
export function resumeExpense(expense: Expense, today: IsoDate): Expense {
  const unfinishedPause = findUnfinishedPause(expense, today);
  const pauses = expense.pauses
    .filter(({ fromDate }) => fromDate < today)
    .map((pause) =>
      pause === unfinishedPause ? { ...pause, resumeDate: today } : pause
    );
  return { ...expense, pauses };
}

export function canStopExpense(expense: Expense, today: IsoDate): boolean {
  const hasEnded = expense.endDate !== null && expense.endDate < today;
  return hasTerms(expense) && expense.startDate <= today && !hasEnded;
}

/** Returns the end date that keeps exactly the history: today's payment is not yet in it. */
export function getDefaultStopDate(expense: Expense, today: IsoDate): IsoDate {
  return getLaterDate(expense.startDate, addDays(today, -1));
}

export function convertToOneTime(expense: Expense, date: IsoDate): Expense {
  return {
    ...expense,
    kind: 'one_time',
    date,
    startDate: date,
    billingDay: null,
    intervalMonths: 1,
    endDate: null,
    trialEndDate: null,
    pastTerms: [],
    overrides: {},
    pauses: [],
  };
}

/** A null `override` restores the regular payment of `month`. */
export function setPaymentOverride(
  expense: Expense,
  month: IsoMonth,
  override: PaymentOverride | null
): Expense {
  const overrides = { ...expense.overrides };
  if (override === null) delete overrides[month];
  else overrides[month] = override;
  return { ...expense, overrides };
}
