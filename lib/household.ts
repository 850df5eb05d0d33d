import { BUILT_IN_CATEGORIES, OTHER_CATEGORY_ID } from '@/data/categories';
import type { Household, Settings } from '@/lib/model';

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  hapticsOn: true,
  monthlyBudgetKrw: null,
  usdKrwRate: 1350,
  reminderHour: 9,
  reminderMinute: 0,
  lastBackupAt: null,
};

/** Records to insert or, where the id exists, to replace. */
export type RecordBatch = Partial<Omit<Household, 'settings'>>;

export function createEmptyHousehold(): Household {
  return {
    expenses: [],
    categories: [...BUILT_IN_CATEGORIES],
    paymentMethods: [],
    settings: DEFAULT_SETTINGS,
  };
}

function upsertById<Item extends { id: string }>(
  items: Item[],
  updates?: Item[]
): Item[] {
  if (!updates?.length) return items;
  const pendingUpdates = new Map(updates.map((item) => [item.id, item]));
  const updatedItems = items.map((item) => {
    const update = pendingUpdates.get(item.id);
    if (update) pendingUpdates.delete(item.id);
    return update ?? item;
  });
  return [...updatedItems, ...pendingUpdates.values()];
}

export function upsertRecords(household: Household, batch: RecordBatch): Household {
  return {
    expenses: upsertById(household.expenses, batch.expenses),
    categories: upsertById(household.categories, batch.categories),
    paymentMethods: upsertById(household.paymentMethods, batch.paymentMethods),
    settings: household.settings,
  };
}

export function removeExpense(household: Household, expenseId: string): Household {
  return {
    ...household,
    expenses: household.expenses.filter(({ id }) => id !== expenseId),
  };
}

/** Moves the category's expenses to Other. */
export function removeCategory(household: Household, categoryId: string): Household {
  return {
    ...household,
    categories: household.categories.filter(({ id }) => id !== categoryId),
    expenses: household.expenses.map((expense) =>
      expense.categoryId === categoryId
        ? { ...expense, categoryId: OTHER_CATEGORY_ID }
        : expense
    ),
  };
}

/** Leaves the method's expenses without a payment method. */
export function removePaymentMethod(household: Household, methodId: string): Household {
  return {
    ...household,
    paymentMethods: household.paymentMethods.filter(({ id }) => id !== methodId),
    expenses: household.expenses.map((expense) =>
      expense.paymentMethodId === methodId
        ? { ...expense, paymentMethodId: null }
        : expense
    ),
  };
}
