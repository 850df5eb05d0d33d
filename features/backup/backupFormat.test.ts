import fc from 'fast-check';
import { createSqliteRepository } from '@/database/sqliteRepository';
import { parseBackup, serializeBackup } from '@/features/backup/backupFormat';
import { createEmptyHousehold } from '@/lib/household';
import { SqlJsConnection } from '@/test/fakes/sqlJsConnection';
import { arbitraryHousehold, PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { buildExpense, buildHousehold } from '@/test/support/builders';

const EXPENSE = buildExpense();
const serializeHousehold = (household) =>
  serializeBackup({ exportedAt: '2027-01-07T03:00:00.000Z', household });
const serializeExpenses = (...expenses) => serializeHousehold(buildHousehold(expenses));
const VALID_TEXT = serializeExpenses(EXPENSE);

test('back up, wipe and restore gives the same data', async () => {
  const repository = createSqliteRepository(SqlJsConnection.open);
  await fc.assert(
    fc.asyncProperty(arbitraryHousehold, async (household) => {
      await repository.replaceHousehold(household);
      const file = Buffer.from(serializeHousehold(await repository.loadHousehold()));
      await repository.replaceHousehold(createEmptyHousehold());
      await repository.replaceHousehold((await parseBackup(file)).household);
      expect(await repository.loadHousehold()).toEqual(household);
    }),
    PROPERTY_OPTIONS
  );
});

test('accepts a backup that an editor saved with a byte order mark and indentation', async () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(VALID_TEXT), null, 2)}`;
  expect((await parseBackup(Buffer.from(text))).household.expenses).toEqual([EXPENSE]);
});

test.each([
  ['a cut-off file', VALID_TEXT.slice(0, -20), { code: 'truncated' }],
  ['an empty file', '', { code: 'truncated' }],
  ['a CSV file', 'Name,Amount', { code: 'foreign' }],
  ['other JSON', '{"version":1}', { code: 'foreign' }],
  [
    'a newer version',
    VALID_TEXT.replace('"version":1', '"version":2'),
    { code: 'newer' },
  ],
  [
    'a negative amount',
    serializeExpenses({ ...EXPENSE, amount: -1 }),
    { location: 'expenses.0.amount' },
  ],
  [
    'an impossible date',
    serializeExpenses({ ...EXPENSE, startDate: '2027-02-30' }),
    { location: 'expenses.0.startDate' },
  ],
  [
    'an unknown category',
    serializeExpenses({ ...EXPENSE, categoryId: 'x' }),
    { location: 'expenses.0.categoryId' },
  ],
  ['a duplicate id', serializeExpenses(EXPENSE, EXPENSE), { location: 'expenses' }],
  [
    'missing built-in categories',
    serializeHousehold({ ...buildHousehold([]), categories: [] }),
    { location: 'categories' },
  ],
])('rejects %s', async (_, text, expectedError) => {
  await expect(parseBackup(Buffer.from(text))).rejects.toMatchObject(expectedError);
});
