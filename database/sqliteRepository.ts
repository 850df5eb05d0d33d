import { OTHER_CATEGORY_ID } from '@/data/categories';
import { type SqlConnection, selectRow } from '@/database/connection';
import { migrateDatabase } from '@/database/migrations';
import type { Repository } from '@/database/repository';
import {
  SELECT_HOUSEHOLD,
  SELECT_REMINDER_RECORD,
  UPDATE_NOTIFICATION_IDS,
  UPDATE_SETTINGS,
  UPSERT_CATEGORIES,
  UPSERT_EXPENSES,
  UPSERT_PAYMENT_METHODS,
} from '@/database/statements';
import type { RecordBatch } from '@/lib/household';
import type { Household } from '@/lib/model';
import { createSerialQueue } from '@/lib/serialQueue';

async function initializeConnection(connection: SqlConnection): Promise<SqlConnection> {
  try {
    // secure_delete zeroes freed pages, so deleted text does not remain in the file.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    // Emptying the journal is cheaper than deleting it. WAL would retain deleted text.
    await connection.execAsync('PRAGMA journal_mode = TRUNCATE');
    // In KiB. With the default 2 MB, a large restore writes the same pages many times.
    await connection.execAsync('PRAGMA cache_size = -32768');
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function upsertBatch(connection: SqlConnection, batch: RecordBatch): Promise<void> {
  const steps = [
    { sql: UPSERT_CATEGORIES, records: batch.categories },
    { sql: UPSERT_PAYMENT_METHODS, records: batch.paymentMethods },
    { sql: UPSERT_EXPENSES, records: batch.expenses },
  ];
  for (const { sql, records } of steps) {
    if (records?.length) await connection.runAsync(sql, [JSON.stringify(records)]);
  }
}

export function createSqliteRepository(
  openConnection: () => Promise<SqlConnection>
): Repository {
  // withTransactionAsync does not isolate concurrent calls, so all access is serialized.
  const enqueueTask = createSerialQueue();
  let sharedConnection: SqlConnection | undefined;

  function runTask<Result>(task: (connection: SqlConnection) => Promise<Result>) {
    return enqueueTask(async () => {
      sharedConnection ??= await initializeConnection(await openConnection());
      return task(sharedConnection);
    });
  }

  function runTransaction(task: (connection: SqlConnection) => Promise<void>) {
    return runTask((connection) =>
      connection.withTransactionAsync(() => task(connection))
    );
  }

  return {
    loadHousehold: () =>
      runTask(async (connection) => {
        const row = await selectRow<Record<keyof Household, string>>(
          connection,
          SELECT_HOUSEHOLD
        );
        return {
          expenses: JSON.parse(row.expenses),
          categories: JSON.parse(row.categories),
          paymentMethods: JSON.parse(row.paymentMethods),
          settings: JSON.parse(row.settings),
        };
      }),

    saveRecords: (batch) =>
      runTransaction((connection) => upsertBatch(connection, batch)),

    saveSettings: (settings) =>
      runTransaction(async (connection) => {
        await connection.runAsync(UPDATE_SETTINGS, [JSON.stringify(settings)]);
      }),

    deleteExpense: (expenseId) =>
      runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM expenses WHERE id = ?', [expenseId]);
      }),

    deleteCategory: (categoryId) =>
      runTransaction(async (connection) => {
        const builtInRow = await connection.getFirstAsync(
          'SELECT id FROM categories WHERE id = ? AND builtIn',
          [categoryId]
        );
        if (builtInRow) throw new Error(`categoryId "${categoryId}" is built in`);
        await connection.runAsync(
          'UPDATE expenses SET categoryId = ? WHERE categoryId = ?',
          [OTHER_CATEGORY_ID, categoryId]
        );
        await connection.runAsync('DELETE FROM categories WHERE id = ?', [categoryId]);
      }),

    deletePaymentMethod: (methodId) =>
      runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM paymentMethods WHERE id = ?', [methodId]);
      }),

    replaceHousehold: (household) =>
      runTransaction(async (connection) => {
        await connection.execAsync('DELETE FROM expenses');
        await connection.execAsync('DELETE FROM paymentMethods');
        await connection.execAsync('DELETE FROM categories');
        await upsertBatch(connection, household);
        await connection.runAsync(UPDATE_SETTINGS, [JSON.stringify(household.settings)]);
      }),

    loadReminderRecord: () =>
      runTask(async (connection) => {
        const { notificationIds, syncState } = await selectRow<{
          notificationIds: string;
          syncState: string | null;
        }>(connection, SELECT_REMINDER_RECORD);
        return { notificationIds: JSON.parse(notificationIds), syncState };
      }),

    saveReminderRecord: ({ notificationIds, syncState }) =>
      runTransaction(async (connection) => {
        await connection.execAsync(
          'UPDATE expenses SET notificationId = NULL WHERE notificationId IS NOT NULL'
        );
        await connection.runAsync(UPDATE_NOTIFICATION_IDS, [
          JSON.stringify(notificationIds),
        ]);
        await connection.runAsync('UPDATE settings SET reminderSyncState = ?', [
          syncState,
        ]);
      }),
  };
}
