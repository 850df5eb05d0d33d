import type { Category, Expense, PaymentMethod, Settings } from '@/lib/model';

// Rows cross the native boundary as one JSON string per table, so the number of native
// calls does not grow with the row count. User data is only ever a bound parameter.

type ColumnType = 'scalar' | 'boolean' | 'json';
type Columns = Record<string, ColumnType>;

const PAYMENT_METHOD_COLUMNS: Record<keyof PaymentMethod, ColumnType> = {
  id: 'scalar',
  name: 'scalar',
  color: 'scalar',
};

const CATEGORY_COLUMNS: Record<keyof Category, ColumnType> = {
  ...PAYMENT_METHOD_COLUMNS,
  builtIn: 'boolean',
};

const EXPENSE_COLUMNS: Record<keyof Expense, ColumnType> = {
  id: 'scalar',
  name: 'scalar',
  amount: 'scalar',
  currency: 'scalar',
  kind: 'scalar',
  billingDay: 'scalar',
  intervalMonths: 'scalar',
  date: 'scalar',
  startDate: 'scalar',
  endDate: 'scalar',
  trialEndDate: 'scalar',
  pastTerms: 'json',
  overrides: 'json',
  pauses: 'json',
  categoryId: 'scalar',
  paymentMethodId: 'scalar',
  reminderOn: 'boolean',
  memo: 'scalar',
  presetKey: 'scalar',
  createdAt: 'scalar',
  updatedAt: 'scalar',
};

const SETTINGS_COLUMNS: Record<keyof Settings, ColumnType> = {
  theme: 'scalar',
  language: 'scalar',
  hapticsOn: 'boolean',
  monthlyBudgetKrw: 'scalar',
  usdKrwRate: 'scalar',
  reminderHour: 'scalar',
  reminderMinute: 'scalar',
  lastBackupAt: 'scalar',
};

function buildJsonValue(column: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return type === 'json' ? `json(${column})` : column;
}

function buildJsonObject(columns: Columns): string {
  const members = Object.entries(columns).map(
    ([column, type]) => `'${column}', ${buildJsonValue(column, type)}`
  );
  return `json_object(${members.join(', ')})`;
}

function buildSelectAll(table: string, columns: Columns): string {
  return `SELECT json_group_array(${buildJsonObject(columns)})
    FROM (SELECT * FROM ${table} ORDER BY rowid)`;
}

/** The statement's parameter is a JSON array of records. */
function buildUpsert(table: string, columns: Columns): string {
  const names = Object.keys(columns);
  const values = names.map((name) => `value ->> '${name}'`);
  const updates = names
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join constraint.
  return `INSERT INTO ${table} (${names.join(', ')})
    SELECT ${values.join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`;
}

/** Returns one row, with a JSON column for each property of `Household`. */
export const SELECT_HOUSEHOLD = `SELECT
  (${buildSelectAll('expenses', EXPENSE_COLUMNS)}) AS expenses,
  (${buildSelectAll('categories', CATEGORY_COLUMNS)}) AS categories,
  (${buildSelectAll('paymentMethods', PAYMENT_METHOD_COLUMNS)}) AS paymentMethods,
  ${buildJsonObject(SETTINGS_COLUMNS)} AS settings
  FROM settings`;

export const UPSERT_EXPENSES = buildUpsert('expenses', EXPENSE_COLUMNS);
export const UPSERT_CATEGORIES = buildUpsert('categories', CATEGORY_COLUMNS);
export const UPSERT_PAYMENT_METHODS = buildUpsert(
  'paymentMethods',
  PAYMENT_METHOD_COLUMNS
);

/** The parameter is `Settings` as JSON. */
export const UPDATE_SETTINGS = `UPDATE settings SET ${Object.keys(SETTINGS_COLUMNS)
  .map((name) => `${name} = ?1 ->> '${name}'`)
  .join(', ')}`;

export const SELECT_REMINDER_RECORD = `SELECT
  (SELECT json_group_object(id, notificationId) FROM expenses
    WHERE notificationId IS NOT NULL) AS notificationIds,
  reminderSyncState AS syncState
  FROM settings`;

/** The parameter is a JSON object that maps expense ids to notification ids. */
export const UPDATE_NOTIFICATION_IDS = `UPDATE expenses SET notificationId = entry.value
  FROM json_each(?) AS entry WHERE expenses.id = entry.key`;
