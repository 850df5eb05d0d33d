import { listMonths } from '@/lib/dates';
import {
  getDefaultStopDate,
  getExpenseStatus,
  resumeExpense,
  setPaymentOverride,
} from '@/lib/lifecycle';
import { findNextPayment } from '@/lib/payments';
import {
  buildExpense,
  buildOneTimeExpense,
  listPayments,
  RATE,
} from '@/test/support/builders';

const TODAY = '2027-04-10';

test.each([
  ['needsAmount', { amount: null }],
  ['trial', { trialEndDate: '2027-04-11' }],
  ['active', { trialEndDate: TODAY }],
  ['paused', { pauses: [{ fromDate: TODAY, resumeDate: null }] }],
  ['paused', { pauses: [{ fromDate: TODAY, resumeDate: '2027-07-01' }] }],
  ['active', { pauses: [{ fromDate: '2027-02-01', resumeDate: TODAY }] }],
  ['ended', { endDate: '2027-04-30' }],
])('the status is %s for %j', (expectedStatus, fields) => {
  const expense = buildExpense(fields);
  expect(getExpenseStatus(expense, findNextPayment(expense, TODAY, RATE), TODAY)).toBe(
    expectedStatus
  );
});

test('a one-time expense without a next payment is past', () => {
  expect(getExpenseStatus(buildOneTimeExpense('2027-04-09'), null, TODAY)).toBe('past');
});

test('resuming keeps the paused months empty', () => {
  const paused = buildExpense({ pauses: [{ fromDate: '2027-02-01', resumeDate: null }] });
  const payments = listPayments(resumeExpense(paused, TODAY), listMonths('2027-01', 5));
  expect(payments.map(({ date }) => date)).toEqual(['2027-01-08', '2027-05-08']);
});

test('resuming removes a pause that has not begun', () => {
  const paused = buildExpense({ pauses: [{ fromDate: TODAY, resumeDate: null }] });
  expect(resumeExpense(paused, TODAY).pauses).toEqual([]);
});

test('the default stop date is never before the start date', () => {
  expect(getDefaultStopDate(buildExpense({ startDate: TODAY }), TODAY)).toBe(TODAY);
});

test('removing an override restores the expense', () => {
  const expense = buildExpense();
  const skipped = setPaymentOverride(expense, '2027-02', 'skipped');
  expect(setPaymentOverride(skipped, '2027-02', null)).toEqual(expense);
});
