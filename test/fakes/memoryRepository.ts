import type { ReminderRecord, Repository } from '@/database/repository';
import { expenseSchema } from '@/lib/expenseSchema';
import {
  createEmptyHousehold,
  type RecordBatch,
  removeCategory,
  removeExpense,
  removePaymentMethod,
  upsertRecords,
} from '@/lib/household';
import type { Household, Settings } from '@/lib/model';

function assertConstraints({ expenses, categories, paymentMethods }: Household): void {
  const groupIds = new Set([
    null,
    ...[...categories, ...paymentMethods].map(({ id }) => id),
  ]);
  for (const expense of expenses) {
    expenseSchema.parse(expense);
    if (!groupIds.has(expense.categoryId) || !groupIds.has(expense.paymentMethodId)) {
      throw new Error(`Expense "${expense.id}" references an unknown group`);
    }
  }
}

export class MemoryRepository implements Repository {
  private reminderRecord: ReminderRecord = { notificationIds: {}, syncState: null };
  private shouldFailNextWrite = false;

  constructor(private household: Household = createEmptyHousehold()) {}

  /** Makes the next write of user data reject. */
  failNextWrite() {
    this.shouldFailNextWrite = true;
  }

  async loadHousehold() {
    return this.household;
  }

  async saveRecords(batch: RecordBatch) {
    this.commitHousehold(upsertRecords(this.household, batch));
  }

  async saveSettings(settings: Settings) {
    this.commitHousehold({ ...this.household, settings });
  }

  async deleteExpense(expenseId: string) {
    this.commitHousehold(removeExpense(this.household, expenseId));
  }

  async deleteCategory(categoryId: string) {
    if (
      this.household.categories.some(({ id, builtIn }) => id === categoryId && builtIn)
    ) {
      throw new Error(`categoryId "${categoryId}" is built in`);
    }
    this.commitHousehold(removeCategory(this.household, categoryId));
  }

  async deletePaymentMethod(methodId: string) {
    this.commitHousehold(removePaymentMethod(this.household, methodId));
  }

  async replaceHousehold(household: Household) {
    this.commitHousehold(household);
    this.reminderRecord = { ...this.reminderRecord, notificationIds: {} };
  }

  async loadReminderRecord() {
    const { notificationIds, syncState } = this.reminderRecord;
    const expenseIds = new Set(this.household.expenses.map(({ id }) => id));
    const entries = Object.entries(notificationIds).filter(([expenseId]) =>
      expenseIds.has(expenseId)
    );
    return { notificationIds: Object.fromEntries(entries), syncState };
  }

  async saveReminderRecord(record: ReminderRecord) {
    this.reminderRecord = record;
  }

  private commitHousehold(household: Household) {
    if (this.shouldFailNextWrite) {
      this.shouldFailNextWrite = false;
      throw new Error('Injected write failure');
    }
    assertConstraints(household);
    this.household = household;
  }
}
