import { OTHER_CATEGORY_ID } from '@/data/categories';
import { getDayOfMonth, getFirstDate, getMonth, toIsoDate } from '@/lib/dates';
import type { Expense } from '@/lib/model';

/** Returns a monthly expense without a name or an amount, created at `now`. */
export function createDefaultExpense(id: string, now: Date): Expense {
  const today = toIsoDate(now);
  const timestamp = now.toISOString();
  return {
    id,
    name: '',
    amount: null,
    currency: 'KRW',
    kind: 'recurring',
    billingDay: getDayOfMonth(today),
    intervalMonths: 1,
    date: null,
    // The 1st, so that a billing day that has already passed still counts this month.
    startDate: getFirstDate(getMonth(today)),
    endDate: null,
    trialEndDate: null,
    pastTerms: [],
    overrides: {},
    pauses: [],
    categoryId: OTHER_CATEGORY_ID,
    paymentMethodId: null,
    reminderOn: true,
    memo: '',
    presetKey: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
