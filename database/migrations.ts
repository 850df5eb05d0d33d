import { type SqlConnection, selectRow } from '@/database/connection';
import { UnsupportedSchemaError } from '@/database/repository';

/** Migration N is at index N - 1. Released entries are immutable: append new ones. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE categories (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      color TEXT NOT NULL CHECK (color LIKE '#______'),
      builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1))
    ) STRICT`,
    `CREATE TABLE paymentMethods (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      color TEXT NOT NULL CHECK (color LIKE '#______')
    ) STRICT`,
    `CREATE TABLE expenses (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
      amount INTEGER CHECK (
        amount BETWEEN 1 AND CASE currency WHEN 'KRW' THEN 100000000 ELSE 10000000 END
      ),
      currency TEXT NOT NULL CHECK (currency IN ('KRW', 'USD')),
      kind TEXT NOT NULL CHECK (kind IN ('recurring', 'one_time')),
      billingDay INTEGER CHECK (billingDay BETWEEN 1 AND 31),
      intervalMonths INTEGER NOT NULL CHECK (intervalMonths IN (1, 2, 3, 6, 12)),
      date TEXT CHECK (date IS date(date)),
      startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
      endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
      trialEndDate TEXT CHECK (trialEndDate IS date(trialEndDate)),
      pastTerms TEXT NOT NULL CHECK (json_type(pastTerms) = 'array'),
      overrides TEXT NOT NULL CHECK (json_type(overrides) = 'object'),
      pauses TEXT NOT NULL CHECK (json_type(pauses) = 'array'),
      categoryId TEXT NOT NULL REFERENCES categories (id),
      paymentMethodId TEXT REFERENCES paymentMethods (id) ON DELETE SET NULL,
      reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
      notificationId TEXT,
      memo TEXT NOT NULL CHECK (length(memo) <= 200),
      presetKey TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      CHECK ((kind = 'recurring') = (billingDay IS NOT NULL)),
      CHECK ((kind = 'one_time') = (date IS NOT NULL))
    ) STRICT`,
    'CREATE INDEX expensesByCategory ON expenses (categoryId)',
    'CREATE INDEX expensesByPaymentMethod ON expenses (paymentMethodId)',
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
      language TEXT NOT NULL CHECK (language IN ('system', 'en', 'ko')),
      hapticsOn INTEGER NOT NULL CHECK (hapticsOn IN (0, 1)),
      monthlyBudgetKrw INTEGER CHECK (monthlyBudgetKrw > 0),
      usdKrwRate REAL NOT NULL CHECK (usdKrwRate BETWEEN 500 AND 5000),
      reminderHour INTEGER NOT NULL CHECK (reminderHour BETWEEN 0 AND 23),
      reminderMinute INTEGER NOT NULL CHECK (reminderMinute BETWEEN 0 AND 59),
      lastBackupAt TEXT,
      reminderSyncState TEXT
    ) STRICT`,
    `INSERT INTO categories VALUES
      ('subscriptions', 'Subscriptions', '#8B6CF6', 1),
      ('housing', 'Housing', '#17936B', 1),
      ('telecom', 'Telecom', '#2F86EB', 1),
      ('insurance', 'Insurance', '#D6528F', 1),
      ('other', 'Other', '#83838D', 1)`,
    `INSERT INTO settings VALUES (1, 'system', 'system', 1, NULL, 1350, 9, 0, NULL, NULL)`,
  ],
];

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS
): Promise<void> {
  const { user_version: storedVersion } = await selectRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version'
  );
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new UnsupportedSchemaError(storedVersion, migrations.length);
  }

  await connection.withTransactionAsync(async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await connection.execAsync(statement);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
