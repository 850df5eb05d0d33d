import { createSqliteRepository } from '@/database/sqliteRepository';
import { createEmptyHousehold, DEFAULT_SETTINGS } from '@/lib/household';
import { MemoryRepository } from '@/test/fakes/memoryRepository';
import { SqlJsConnection } from '@/test/fakes/sqlJsConnection';
import { buildExpense, buildHousehold, CARD, PETS } from '@/test/support/builders';

const FIRST = buildExpense({ categoryId: PETS.id, paymentMethodId: CARD.id });
const SECOND = buildExpense({ amount: null });
const HOUSEHOLD = buildHousehold([FIRST, SECOND]);

describe.each([
  ['MemoryRepository', () => new MemoryRepository()],
  ['SQLite repository', () => createSqliteRepository(SqlJsConnection.open)],
])('%s', (_, createRepository) => {
  let repository;
  const loadExpenses = async () => (await repository.loadHousehold()).expenses;

  beforeEach(async () => {
    repository = createRepository();
    await repository.replaceHousehold(HOUSEHOLD);
  });

  test('starts with the built-in categories and default settings', async () => {
    expect(await createRepository().loadHousehold()).toEqual(createEmptyHousehold());
  });

  test('updates a record in place', async () => {
    const renamed = { ...FIRST, name: 'Renamed' };
    await repository.saveRecords({ expenses: [renamed] });
    expect(await loadExpenses()).toEqual([renamed, SECOND]);
  });

  test.each(["'); DROP TABLE expenses; --", '007', '{"a":1}', 'null', '풋😀\\"'])(
    'keeps the text %s unchanged',
    async (text) => {
      await repository.saveRecords({ expenses: [{ ...FIRST, name: text, memo: text }] });
      expect((await loadExpenses())[0]).toMatchObject({ name: text, memo: text });
    }
  );

  test('stores settings', async () => {
    const settings = { ...DEFAULT_SETTINGS, hapticsOn: false, usdKrwRate: 1387.45 };
    await repository.saveSettings(settings);
    expect((await repository.loadHousehold()).settings).toEqual(settings);
  });

  test('deletes an expense', async () => {
    await repository.deleteExpense(FIRST.id);
    expect(await loadExpenses()).toEqual([SECOND]);
  });

  test('moves the expenses of a deleted category to Other', async () => {
    await repository.deleteCategory(PETS.id);
    expect((await loadExpenses())[0].categoryId).toBe('other');
  });

  test('refuses to delete a built-in category', async () => {
    await expect(repository.deleteCategory('housing')).rejects.toThrow('built in');
  });

  test('unsets a deleted payment method', async () => {
    await repository.deletePaymentMethod(CARD.id);
    expect((await loadExpenses())[0].paymentMethodId).toBeNull();
  });

  test('keeps the expenses of a renamed payment method', async () => {
    await repository.saveRecords({ paymentMethods: [{ ...CARD, name: 'Card B' }] });
    expect((await loadExpenses())[0].paymentMethodId).toBe(CARD.id);
  });

  test.each([
    { amount: 0 },
    { amount: 1.5 },
    { amount: 10_000_001, currency: 'USD' },
    { name: '' },
    { billingDay: 32 },
    { kind: 'one_time' },
    { startDate: '2027-13-01' },
    { endDate: '2026-01-01' },
    { categoryId: 'unknown' },
  ])('rejects a whole batch that contains %j', async (fields) => {
    await expect(
      repository.saveRecords({ expenses: [buildExpense(), buildExpense(fields)] })
    ).rejects.toBeDefined();
    expect(await repository.loadHousehold()).toEqual(HOUSEHOLD);
  });

  describe('with a reminder record', () => {
    beforeEach(() =>
      repository.saveReminderRecord({
        notificationIds: { [FIRST.id]: 'a', unknown: 'b' },
        syncState: '{}',
      })
    );

    test('user data is unchanged', async () => {
      expect(await repository.loadHousehold()).toEqual(HOUSEHOLD);
    });

    test('saving the expense keeps its notificationId', async () => {
      await repository.saveRecords({ expenses: [FIRST] });
      expect((await repository.loadReminderRecord()).notificationIds).toEqual({
        [FIRST.id]: 'a',
      });
    });

    test('replacing the household clears only the notification ids', async () => {
      await repository.replaceHousehold(HOUSEHOLD);
      expect(await repository.loadReminderRecord()).toEqual({
        notificationIds: {},
        syncState: '{}',
      });
    });
  });
});
