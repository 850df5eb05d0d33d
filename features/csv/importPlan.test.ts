import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { findNextPayment, listMonthPayments } from '@/lib/payments';
import { sumPayments } from '@/lib/totals';
import { buildExpense, buildHousehold, RATE } from '@/test/support/builders';
import { importCsv } from '@/test/support/importCsv';

const readFixture = (name) => readFileSync(`test/fixtures/import/${name}.csv`);
const KOREAN_TEXT = readFixture('korean-utf8').toString();
const getJanuaryTotal = ({ expenses }) =>
  sumPayments(listMonthPayments(expenses, '2027-01', RATE));

async function importRow(cells) {
  const { outcomes } = await importCsv(
    Papa.unparse([{ 항목: '학원', 금액: '1000', 결제일: '5', ...cells }])
  );
  return outcomes[0];
}

test.each([
  ['korean-utf8', KOREAN_TEXT, 'utf-8'],
  ['english-semicolon', readFixture('english-semicolon'), 'utf-8'],
  ['korean-excel-cp949', readFixture('korean-excel-cp949'), 'euc-kr'],
  [
    'tabs below a title',
    `고정비, 2027\n\n${Papa.unparse(Papa.parse(KOREAN_TEXT).data, { delimiter: '\t' })}`,
    'utf-8',
  ],
  ['decomposed Hangul', KOREAN_TEXT.normalize('NFD'), 'utf-8'],
  ['carriage returns', KOREAN_TEXT.replaceAll('\n', '\r'), 'utf-8'],
])('%s gives the four bills', async (_, content, encoding) => {
  const { records } = await importCsv(content, encoding);
  expect(
    records.expenses.map(({ presetKey, billingDay, categoryId }) => [
      presetKey,
      billingDay,
      categoryId,
    ])
  ).toEqual([
    ['netflix', 8, 'subscriptions'],
    ['rent', 25, 'housing'],
    ['management_fee', 31, 'housing'],
    ['chatgpt', 11, 'subscriptions'],
  ]);
  expect(getJanuaryTotal(records)).toBe(718_487);
});

describe('a Wallos export', () => {
  test('keeps cycles, months and reminders', async () => {
    const { records } = await importCsv(readFixture('wallos'));
    expect(records.expenses).toMatchObject([
      { name: 'Netflix', intervalMonths: 1, reminderOn: true },
      {
        name: 'Dropbox',
        intervalMonths: 12,
        startDate: '2027-06-01',
        reminderOn: false,
        amount: 11_988,
      },
      { name: 'Water filter', intervalMonths: 3, startDate: '2027-02-01' },
    ]);
    expect(getJanuaryTotal(records)).toBe(13_500);
  });

  test('lists the rows left out with line and reason', async () => {
    const { outcomes } = await importCsv(readFixture('wallos'));
    expect(outcomes.filter(({ type }) => type === 'skipped')).toMatchObject([
      { lineNumber: 5, name: 'Milk', messageKey: 'csv.rowErrors.unsupportedInterval' },
      { lineNumber: 6, name: 'Old gym', messageKey: 'csv.rowErrors.inactive' },
    ]);
  });

  test('creates categories only for imported rows', async () => {
    const { records } = await importCsv(readFixture('wallos'));
    expect(records.categories.map(({ name }) => name)).toEqual([
      'Entertainment',
      'Cloud Services',
      'Utilities',
    ]);
  });
});

test.each([
  '2027.3.15',
  '2027. 3. 15.',
  '2027년 3월 15일 (월)',
  '27년 3월 15일',
  '2027/03/15 00:00:00',
  '20270315',
  '15.03.2027',
  '3/15/2027',
  'March 15, 2027',
  '15-Mar-27',
  '46461',
  '매년 3월 15일',
])('a yearly bill on %s is next due on 2027-03-15', async (dayCell) => {
  const { expense } = await importRow({ 결제일: dayCell, 결제주기: '매년' });
  expect(findNextPayment(expense, '2027-01-07', RATE).date).toBe('2027-03-15');
});

test('one unambiguous date sets the order for the sheet', async () => {
  const { records } = await importCsv(
    'Name,Amount,Date\nRent,1,02/03/2027\nGym,1,25/03/2027'
  );
  expect(records.expenses[0]).toMatchObject({ billingDay: 2, startDate: '2027-03-01' });
});

test.each([
  ['in the header', '항목,금액(만원),결제일\n월세,55,25'],
  ['above the header', '고정비 (단위: 천원)\n항목,금액,결제일\n월세,550,25'],
])('a unit %s scales the amounts', async (_, text) => {
  expect((await importCsv(text)).records.expenses[0].amount).toBe(550_000);
});

test.each([
  [{ 항목: '' }, 'csv.rowErrors.missingName'],
  [{ 항목: '가'.repeat(41) }, 'errors.nameTooLong'],
  [{ 항목: '\uFFFD\uFFFD' }, 'csv.rowErrors.garbled'],
  [{ 항목: '합 계', 결제일: '' }, 'csv.rowErrors.totalRow'],
  [{ 금액: '3~4만' }, 'errors.range'],
  [{ 금액: '€9.99' }, 'csv.rowErrors.unsupportedCurrency'],
  [{ 통화: 'JPY' }, 'csv.rowErrors.unsupportedCurrency'],
  [{ 통화: 'HK$' }, 'csv.rowErrors.unsupportedCurrency'],
  [{ 금액: '$10', 통화: 'KRW' }, 'errors.currencyMismatch'],
  [{ 결제일: '' }, 'csv.rowErrors.missingDay'],
  [{ 결제일: '32' }, 'csv.rowErrors.invalidDay'],
  [{ 결제일: '2027-02-30' }, 'csv.rowErrors.invalidDate'],
  [{ 결제일: '01/02/2027' }, 'csv.rowErrors.ambiguousDate'],
  [{ 결제주기: '매년' }, 'csv.rowErrors.missingMonth'],
  [{ 결제주기: '일회성' }, 'csv.rowErrors.missingDate'],
])('a row with %j is left out as %s', async (cells, messageKey) => {
  expect(await importRow(cells)).toMatchObject({ type: 'skipped', messageKey });
});

test('a billing day that says 매년 is yearly without a cycle column', async () => {
  expect((await importRow({ 결제일: '매년 3월 12일' })).expense.intervalMonths).toBe(12);
});

test.each(['25.', '25th', '매달 25일', '２５'])(
  'the billing day %s is 25',
  async (dayCell) => {
    expect((await importRow({ 결제일: dayCell })).expense.billingDay).toBe(25);
  }
);

test('a line break in a name becomes a space', async () => {
  expect((await importRow({ 항목: '피아노\n학원' })).expense.name).toBe('피아노 학원');
});

test.each([
  'Name,Day,Amount\nNetflix,8,13,500',
  'Name,Day,Amount,Memo\nNetflix,8,13,500,',
])('the unquoted separator in %j is not read as a smaller amount', async (text) => {
  const { outcomes } = await importCsv(text);
  expect(outcomes).toMatchObject([{ messageKey: 'csv.rowErrors.extraCells' }]);
});

test('a stored expense matches only one of two identical rows', async () => {
  const household = buildHousehold([buildExpense()]);
  const { outcomes } = await importCsv(
    'Name,Amount,Day\nNETFLIX,13500,8\nNetflix,13500,8',
    'utf-8',
    household
  );
  expect(outcomes.map(({ type }) => type)).toEqual(['duplicate', 'added']);
});
