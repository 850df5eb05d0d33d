import { createEntrySorter } from '@/features/expenses/expenseSort';
import { createListEntry, filterEntries } from '@/features/expenses/listEntries';
import { EMPTY_FILTERS } from '@/store/viewStore';
import { buildExpense, CARD, RATE } from '@/test/support/builders';

function listNames(fieldsList, filters = {}, sortOrder = 'nextPayment') {
  const options = { today: '2027-01-07', month: null, usdKrwRate: RATE };
  const entries = fieldsList.map((fields) =>
    createListEntry(buildExpense(fields), options)
  );
  return filterEntries(createEntrySorter(entries)(sortOrder), {
    ...EMPTY_FILTERS,
    ...filters,
  }).map(({ expense }) => expense.name);
}

const MIXED_EXPENSES = [
  {
    name: 'phone 10',
    amount: 1000,
    currency: 'USD',
    createdAt: '2027-01-01T00:00:00.000Z',
  },
  { name: '가스', amount: 9900, billingDay: 7, createdAt: '2027-01-02T00:00:00.000Z' },
  {
    name: 'Phone 2',
    amount: 17_000,
    billingDay: 6,
    createdAt: '2027-01-03T00:00:00.000Z',
  },
];

test.each([
  ['amountDescending', ['Phone 2', 'phone 10', '가스']],
  ['amountAscending', ['가스', 'phone 10', 'Phone 2']],
  ['nextPayment', ['가스', 'phone 10', 'Phone 2']],
  ['name', ['Phone 2', 'phone 10', '가스']],
  ['createdAt', ['Phone 2', '가스', 'phone 10']],
])('sorts by %s', (sortOrder, expectedNames) => {
  expect(listNames(MIXED_EXPENSES, {}, sortOrder)).toEqual(expectedNames);
});

test('a finished expense comes last', () => {
  expect(
    listNames([{ name: 'Ended', endDate: '2027-01-02' }, { name: 'Active' }])
  ).toEqual(['Active', 'Ended']);
});

test('chips combine with AND across groups and OR within one', () => {
  const expenses = [
    { name: 'Rent', categoryId: 'housing' },
    { name: 'Phone', categoryId: 'telecom' },
    { name: 'Internet', categoryId: 'telecom', paymentMethodId: CARD.id },
    { name: 'Gym' },
  ];
  expect(
    listNames(expenses, { categoryIds: ['housing', 'telecom'], paymentMethodIds: [null] })
  ).toEqual(['Rent', 'Phone']);
});

test.each(['abc213', '%', '(', '.', '\\'])('%s does not match Gym at ₩213', (query) => {
  expect(listNames([{ name: 'Gym', amount: 213 }], { query })).toEqual([]);
});

test('the search covers the memo', () => {
  expect(
    listNames([{ name: 'Gym', memo: 'Locker 7' }, { name: 'Rent' }], { query: 'LOCK' })
  ).toEqual(['Gym']);
});

test('a preset is found in the other language until it is renamed', () => {
  const expenses = [{ presetKey: 'netflix' }, { presetKey: 'netflix', name: 'Films' }];
  expect(listNames(expenses, { query: '넷플' })).toEqual(['Netflix']);
});
