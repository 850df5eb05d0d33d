import { listMonths } from '@/lib/dates';
import { getMonthSummary } from '@/lib/monthSummary';
import { buildExpense } from '@/test/support/builders';

const MONTH = '2027-01';
const buildExpenses = () => [buildExpense({ amount: 1000, currency: 'USD' })];

test('the same arguments give the cached summary', () => {
  const expenses = buildExpenses();
  expect(getMonthSummary(expenses, MONTH, 1350)).toBe(
    getMonthSummary(expenses, MONTH, 1350)
  );
});

test('another rate gives another total', () => {
  const expenses = buildExpenses();
  getMonthSummary(expenses, MONTH, 1350);
  expect(getMonthSummary(expenses, MONTH, 1400).totalKrw).toBe(14_000);
});

test('a summary is evicted after a year of other months', () => {
  const expenses = buildExpenses();
  const summary = getMonthSummary(expenses, MONTH, 1350);
  for (const month of listMonths('2028-01', 12)) getMonthSummary(expenses, month, 1350);
  expect(getMonthSummary(expenses, MONTH, 1350)).not.toBe(summary);
});
