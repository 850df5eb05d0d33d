import type { RecordBatch } from '@/lib/household';
import type { Household, Settings } from '@/lib/model';

/** Device-specific state of the reminder sync. It is not part of `Household`. */
export interface ReminderRecord {
  /** The `notificationId` of each expense that has one, by expense id. */
  notificationIds: Record<string, string>;
  /** JSON that the reminder sync owns; opaque to the repository. */
  syncState: string | null;
}

/** Persistent storage. Each write is one transaction: it applies fully or not at all. */
export interface Repository {
  /** Opens and migrates the storage on first use. Can be called again after a failure. */
  loadHousehold(): Promise<Household>;
  saveRecords(batch: RecordBatch): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  deleteExpense(expenseId: string): Promise<void>;
  /** Moves the category's expenses to Other. Rejects for a built-in category. */
  deleteCategory(categoryId: string): Promise<void>;
  /** Sets `paymentMethodId` to null on the method's expenses. */
  deletePaymentMethod(methodId: string): Promise<void>;
  /** Replaces all user data and clears every `notificationId`. Keeps `syncState`. */
  replaceHousehold(household: Household): Promise<void>;
  loadReminderRecord(): Promise<ReminderRecord>;
  /** Ignores unknown expense ids and leaves `updatedAt` unchanged. */
  saveReminderRecord(record: ReminderRecord): Promise<void>;
}

export class UnsupportedSchemaError extends Error {
  override name = 'UnsupportedSchemaError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}
