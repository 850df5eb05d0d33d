import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Repository } from '@/database/repository';
import {
  type RecordBatch,
  removeCategory,
  removeExpense,
  removePaymentMethod,
  upsertRecords,
} from '@/lib/household';
import type { Expense, Household, Settings } from '@/lib/model';
import { createSerialQueue } from '@/lib/serialQueue';

/** Each action changes the state only after its write commits, and rejects otherwise. */
export interface HouseholdActions {
  saveRecords(batch: RecordBatch): Promise<void>;
  /** Applies `transform` to the latest version of the expense and sets `updatedAt`. */
  updateExpense(
    expenseId: string,
    transform: (expense: Expense) => Expense
  ): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  deleteExpense(expenseId: string): Promise<void>;
  deleteCategory(categoryId: string): Promise<void>;
  deletePaymentMethod(methodId: string): Promise<void>;
  replaceHousehold(household: Household): Promise<void>;
}

export interface HouseholdStore extends StoreApi<Household> {
  actions: HouseholdActions;
}

export function createHouseholdStore(
  repository: Repository,
  initialHousehold: Household
): HouseholdStore {
  const store = createStore<Household>(() => initialHousehold);
  // Serialized, so that a read-modify-write never starts from stale state.
  const enqueueTask = createSerialQueue();

  async function commitRecords(batch: RecordBatch) {
    await repository.saveRecords(batch);
    store.setState((household) => upsertRecords(household, batch));
  }

  const actions: HouseholdActions = {
    saveRecords: (batch) => enqueueTask(() => commitRecords(batch)),

    updateExpense: (expenseId, transform) =>
      enqueueTask(async () => {
        const expense = store.getState().expenses.find(({ id }) => id === expenseId);
        if (!expense) throw new Error(`expenseId "${expenseId}" does not exist`);
        const updatedAt = new Date().toISOString();
        await commitRecords({ expenses: [{ ...transform(expense), updatedAt }] });
      }),

    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = { ...store.getState().settings, ...changes };
        await repository.saveSettings(settings);
        store.setState({ settings });
      }),

    deleteExpense: (expenseId) =>
      enqueueTask(async () => {
        await repository.deleteExpense(expenseId);
        store.setState((household) => removeExpense(household, expenseId));
      }),

    deleteCategory: (categoryId) =>
      enqueueTask(async () => {
        await repository.deleteCategory(categoryId);
        store.setState((household) => removeCategory(household, categoryId));
      }),

    deletePaymentMethod: (methodId) =>
      enqueueTask(async () => {
        await repository.deletePaymentMethod(methodId);
        store.setState((household) => removePaymentMethod(household, methodId));
      }),

    replaceHousehold: (household) =>
      enqueueTask(async () => {
        await repository.replaceHousehold(household);
        store.setState(household);
      }),
  };

  return { ...store, actions };
}
