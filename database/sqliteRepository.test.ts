import { migrateDatabase } from '@/database/migrations';
import { UnsupportedSchemaError } from '@/database/repository';
import { createSqliteRepository } from '@/database/sqliteRepository';
import { createEmptyHousehold, DEFAULT_SETTINGS } from '@/lib/household';
import { SqlJsConnection } from '@/test/fakes/sqlJsConnection';
import { buildExpense, buildHousehold, CARD, PETS } from '@/test/support/builders';

const EXPENSE = buildExpense({
  name: 'Private clinic',
  categoryId: PETS.id,
  paymentMethodId: CARD.id,
});

async function openFilledDatabase() {
  const connection = await SqlJsConnection.open();
  const repository = createSqliteRepository(async () => connection);
  await repository.replaceHousehold(buildHousehold([EXPENSE]));
  await repository.saveReminderRecord({
    notificationIds: { [EXPENSE.id]: 'a' },
    syncState: '{}',
  });
  return { connection, repository };
}

/** Fails the first statement of `operation`, then the second, and so on until it succeeds. */
async function failEachStatement(connection, operation, assertAfterFailure) {
  for (let statementIndex = 0; ; statementIndex++) {
    connection.failAfter(statementIndex);
    try {
      await operation();
      return statementIndex;
    } catch (error) {
      expect(error.message).toBe('Injected SQL failure');
      await assertAfterFailure();
    }
  }
}

test.each([
  [
    'saveRecords',
    {
      expenses: [buildExpense()],
      categories: [{ ...PETS, name: 'Dogs' }],
      paymentMethods: [{ ...CARD, id: 'b' }],
    },
  ],
  ['saveSettings', { ...DEFAULT_SETTINGS, theme: 'dark' }],
  ['deleteExpense', EXPENSE.id],
  ['deleteCategory', PETS.id],
  ['deletePaymentMethod', CARD.id],
  ['replaceHousehold', buildHousehold([buildExpense()])],
  ['saveReminderRecord', { notificationIds: {}, syncState: null }],
])('a failure at any statement of %s leaves the data whole', async (method, argument) => {
  const { connection, repository } = await openFilledDatabase();
  const loadAll = () =>
    Promise.all([repository.loadHousehold(), repository.loadReminderRecord()]);
  const expected = await loadAll();
  const failureCount = await failEachStatement(
    connection,
    () => repository[method](argument),
    async () => expect(await loadAll()).toEqual(expected)
  );
  expect(failureCount).toBeGreaterThanOrEqual(3);
});

test('a failure at any statement of the first migration leaves no table', async () => {
  const connection = await SqlJsConnection.open();
  const failureCount = await failEachStatement(
    connection,
    () => migrateDatabase(connection),
    async () =>
      expect(
        await connection.getFirstAsync('SELECT name FROM sqlite_schema', [])
      ).toBeNull()
  );
  expect(failureCount).toBeGreaterThanOrEqual(10);
});

test('a failure at any statement of a later migration leaves the data whole', async () => {
  const { connection, repository } = await openFilledDatabase();
  const migrations = [
    [],
    ['DELETE FROM expenses'],
    ['ALTER TABLE settings RENAME TO renamed'],
  ];
  const failureCount = await failEachStatement(
    connection,
    () => migrateDatabase(connection, migrations),
    async () =>
      expect(await repository.loadHousehold()).toEqual(buildHousehold([EXPENSE]))
  );
  expect(failureCount).toBeGreaterThanOrEqual(5);
});

test('a database of a newer version is rejected without modification', async () => {
  const { connection } = await openFilledDatabase();
  await connection.execAsync('PRAGMA user_version = 999');
  const expectedFile = connection.exportFile();
  await expect(
    createSqliteRepository(async () => connection).loadHousehold()
  ).rejects.toThrow(UnsupportedSchemaError);
  expect(connection.exportFile().equals(expectedFile)).toBe(true);
});

test('loading succeeds on a retry after opening failed', async () => {
  const connection = await SqlJsConnection.open();
  const repository = createSqliteRepository(async () => connection);
  connection.failAfter(0);
  await expect(repository.loadHousehold()).rejects.toThrow();
  expect(await repository.loadHousehold()).toEqual(createEmptyHousehold());
});

test('deleted text does not remain in the database file', async () => {
  const { connection, repository } = await openFilledDatabase();
  await repository.saveRecords({
    expenses: Array.from({ length: 300 }, () => buildExpense({ memo: EXPENSE.name })),
  });
  await repository.replaceHousehold(createEmptyHousehold());
  expect(
    connection
      .exportFile()
      .toString('latin1')
      .match(/Private clinic|Card A|Pets/)
  ).toBeNull();
});
