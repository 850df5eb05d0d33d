import { createDefaultExpense } from '@/lib/defaultExpense';
import { createEmptyHousehold, DEFAULT_SETTINGS } from '@/lib/household';
import { convertToOneTime } from '@/lib/lifecycle';
import type { Expense, Household, IsoDate, Settings, Terms } from '@/lib/model';
import { listMonthPayments } from '@/lib/payments';

export const RATE = DEFAULT_SETTINGS.usdKrwRate;
export const CARD = { id: 'card', name: 'Card A', color: '#1B94A3' };
export const PETS = { id: 'pets', name: 'Pets', color: '#C6722A', builtIn: false };

let expenseCount = 0;

/** Defaults to Netflix, ₩13,500 on the 8th from January 2027. */
export function buildExpense(fields: Partial<Expense> = {}) {
  expenseCount += 1;
  return {
    ...createDefaultExpense(`expense-${expenseCount}`, new Date(2027, 0, 7)),
    name: 'Netflix',
    amount: 13_500,
    billingDay: 8,
    ...fields,
  } as Expense & Terms;
}

export function buildOneTimeExpense(date: IsoDate, fields: Partial<Expense> = {}) {
  return convertToOneTime(buildExpense(fields), date);
}

export function buildHousehold(
  expenses: Expense[],
  settings: Partial<Settings> = {}
): Household {
  return {
    expenses,
    categories: [...createEmptyHousehold().categories, PETS],
    paymentMethods: [CARD],
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

export function listPayments(expense: Expense, months: string[]) {
  return months.flatMap((month) => listMonthPayments([expense], month, RATE));
}
