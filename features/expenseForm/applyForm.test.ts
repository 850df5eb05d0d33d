import fc from 'fast-check';
import {
  ALL_MONTHS,
  applyFormValues,
  findHistoryChange,
} from '@/features/expenseForm/applyForm';
import { toFormValues } from '@/features/expenseForm/formSchema';
import { listMonths } from '@/lib/dates';
import { expenseSchema } from '@/lib/expenseSchema';
import { INTERVAL_MONTHS } from '@/lib/model';
import { formatAmount } from '@/lib/money';
import {
  arbitraryDay,
  arbitraryMoney,
  arbitraryMonth,
  arbitraryRecurringExpense,
  PROPERTY_OPTIONS,
} from '@/test/support/arbitraries';
import { buildExpense, listPayments } from '@/test/support/builders';

const RENT = buildExpense({ name: 'Rent', amount: 500_000 });

function editValues(expense, changes) {
  return { ...toFormValues(expense, '2027-04-10'), ...changes };
}

function saveEdit(
  expense,
  changes,
  changeFromMonth = '2027-04',
  currentMonth = '2027-04'
) {
  return applyFormValues(expense, editValues(expense, changes), {
    currentMonth,
    changeFromMonth,
  });
}

const listAmounts = (expense) =>
  listPayments(expense, listMonths('2027-03', 3)).map(({ amountKrw }) => amountKrw);
const listDates = (expense, monthCount) =>
  listPayments(expense, listMonths('2027-01', monthCount)).map(({ date }) => date);

test('a price rise from April leaves March unchanged', () => {
  expect(listAmounts(saveEdit(RENT, { amountText: '550,000' }))).toEqual([
    500_000, 550_000, 550_000,
  ]);
});

test('a currency change leaves earlier months in their currency', () => {
  expect(listAmounts(saveEdit(RENT, { amountText: '10', currency: 'USD' }))).toEqual([
    500_000, 13_500, 13_500,
  ]);
});

test('a correction replaces every earlier price', () => {
  const raised = saveEdit(RENT, { amountText: '550,000' });
  expect(listAmounts(saveEdit(raised, { amountText: '52만' }, ALL_MONTHS))).toEqual([
    520_000, 520_000, 520_000,
  ]);
});

test('editing only the memo keeps the price history', () => {
  const raised = saveEdit(RENT, { amountText: '550,000' });
  expect(saveEdit(raised, { memo: 'Second floor' }, ALL_MONTHS).pastTerms).toEqual(
    raised.pastTerms
  );
});

test('a billing day moved before the start day keeps the first payment', () => {
  const expense = buildExpense({ startDate: '2027-03-10', billingDay: 15 });
  expect(listDates(saveEdit(expense, { billingDay: 5 }, ALL_MONTHS), 4)).toEqual([
    '2027-03-15',
    '2027-04-05',
  ]);
});

test('a price rise does not shift a yearly cycle', () => {
  const yearly = buildExpense({ intervalMonths: 12 });
  expect(listDates(saveEdit(yearly, { amountText: '1' }), 16)).toEqual([
    '2027-01-08',
    '2028-01-08',
  ]);
});

test('a switch to a yearly plan starts its cycle in the chosen month', () => {
  const switched = saveEdit(RENT, { intervalMonths: 12 }, '2027-02');
  expect(listDates(switched, 16)).toEqual(['2027-01-08', '2027-02-08', '2028-02-08']);
});

test.each([
  [{ amountText: '1' }, '2027-04', 'price'],
  [{ intervalMonths: 12 }, '2027-04', 'interval'],
  [{ kind: 'one_time' }, '2027-04', 'kind'],
  [{ amountText: '50만' }, '2027-04', null],
  [{ amountText: '1' }, '2027-01', null],
])('the edit %j in %s asks about %s', (changes, currentMonth, expected) => {
  expect(findHistoryChange(RENT, editValues(RENT, changes), currentMonth)).toBe(expected);
});

const arbitraryEdit = fc
  .tuple(arbitraryMoney, arbitraryDay, fc.constantFrom(...INTERVAL_MONTHS))
  .map(([price, billingDay, intervalMonths]) => ({
    amountText: formatAmount(price),
    currency: price.currency,
    billingDay,
    intervalMonths,
  }));

test('no edit from this month on changes an earlier payment', () => {
  fc.assert(
    fc.property(
      arbitraryRecurringExpense,
      arbitraryEdit,
      arbitraryMonth,
      (expense, changes, month) => {
        const earlierMonths = listMonths('2026-01', 31).filter(
          (candidate) => candidate < month
        );
        const describePayments = (subject) =>
          listPayments(subject, earlierMonths).map(({ date, amountKrw }) => [
            date,
            amountKrw,
          ]);
        const edited = expenseSchema.parse(saveEdit(expense, changes, month, month));
        expect(describePayments(edited)).toEqual(describePayments(expense));
      }
    ),
    PROPERTY_OPTIONS
  );
});
