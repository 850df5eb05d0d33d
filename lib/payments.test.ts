import fc from 'fast-check';
import { listMonths } from '@/lib/dates';
import { comparePayments, findNextPayment, listUpcomingPayments } from '@/lib/payments';
import { createYearSummarizer } from '@/lib/totals';
import {
  arbitraryDate,
  arbitraryExpense,
  PROPERTY_OPTIONS,
} from '@/test/support/arbitraries';
import {
  buildExpense,
  buildOneTimeExpense,
  listPayments,
  RATE,
} from '@/test/support/builders';
import { EXPECTED_TOTALS_2027, EXPENSES_2027 } from '@/test/support/household2027';

function listDates(fields, firstMonth, monthCount) {
  return listPayments(buildExpense(fields), listMonths(firstMonth, monthCount)).map(
    ({ date }) => date
  );
}

test('day 30 returns to the 30th after February', () => {
  expect(listDates({ billingDay: 30, startDate: '2026-10-30' }, '2027-02', 2)).toEqual([
    '2027-02-28',
    '2027-03-30',
  ]);
});

test('day 31 is the last day of every month', () => {
  expect(listDates({ billingDay: 31, startDate: '2027-01-31' }, '2027-02', 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
])('day 29 in %s is %s', (month, expectedDate) => {
  expect(listDates({ billingDay: 29 }, month, 1)).toEqual([expectedDate]);
});

test('no payment precedes the start date', () => {
  expect(listDates({ billingDay: 1, startDate: '2027-08-02' }, '2027-07', 3)).toEqual([
    '2027-09-01',
  ]);
});

test.each([
  ['2027-03-15', ['2027-03-15']],
  ['2027-03-14', []],
])('with end date %s, day 15 gives %j', (endDate, expectedDates) => {
  expect(listDates({ billingDay: 15, endDate }, '2027-03', 2)).toEqual(expectedDates);
});

test('a cycle is counted from the first payment, not from the start month', () => {
  const fields = { billingDay: 5, startDate: '2027-01-20', intervalMonths: 3 };
  expect(listDates(fields, '2027-01', 6)).toEqual(['2027-02-05', '2027-05-05']);
});

test('a free trial sets the first charge', () => {
  const fields = { billingDay: 10, trialEndDate: '2027-03-10', intervalMonths: 12 };
  expect(listDates(fields, '2027-01', 15)).toEqual(['2027-03-10', '2028-03-10']);
});

test('a pause includes its first day and excludes its resume date', () => {
  const pauses = [{ fromDate: '2027-02-08', resumeDate: '2027-04-08' }];
  expect(listDates({ pauses }, '2027-01', 4)).toEqual(['2027-01-08', '2027-04-08']);
});

test('an expense without an amount has no payments', () => {
  expect(listDates({ amount: null }, '2027-01', 12)).toEqual([]);
});

test.each(['Asia/Seoul', 'America/Los_Angeles'])(
  'a one-time expense is only in its month in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(listDates(buildOneTimeExpense('2027-03-01'), '2027-02', 3)).toEqual([
      '2027-03-01',
    ]);
  }
);

test('the household of 2027 gives its twelve totals', () => {
  const { months } = createYearSummarizer(RATE)(EXPENSES_2027, '2027-01');
  expect(
    Object.fromEntries(months.map(({ month, totalKrw }) => [month, totalKrw]))
  ).toEqual(EXPECTED_TOTALS_2027);
});

test('upcoming payments start today, span months and put the larger of a day first', () => {
  const expenses = [
    buildExpense({ name: 'Small', amount: 1 }),
    buildExpense({ name: 'Large' }),
  ];
  const upcoming = listUpcomingPayments(expenses, '2027-01-08', RATE, 3);
  expect(upcoming.map(({ expense, date }) => `${date} ${expense.name}`)).toEqual([
    '2027-01-08 Large',
    '2027-01-08 Small',
    '2027-02-08 Large',
  ]);
});

function scanPayments(expenses, fromDate) {
  return expenses
    .flatMap((expense) => listPayments(expense, listMonths('2026-01', 144)))
    .filter(({ date }) => date >= fromDate)
    .sort(comparePayments);
}

test('the next payment equals the first one of a month-by-month scan', () => {
  fc.assert(
    fc.property(arbitraryExpense, arbitraryDate, (expense, date) => {
      expect(findNextPayment(expense, date, RATE)).toEqual(
        scanPayments([expense], date)[0] ?? null
      );
    }),
    PROPERTY_OPTIONS
  );
});

test('the next five payments equal the first five of a month-by-month scan', () => {
  fc.assert(
    fc.property(fc.array(arbitraryExpense), arbitraryDate, (expenses, date) => {
      expect(listUpcomingPayments(expenses, date, RATE, 5)).toEqual(
        scanPayments(expenses, date).slice(0, 5)
      );
    }),
    PROPERTY_OPTIONS
  );
});
