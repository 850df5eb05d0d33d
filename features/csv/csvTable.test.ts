import { readFileSync } from 'node:fs';
import { readCsvTable } from '@/features/csv/csvTable';

const readText = (text) => readCsvTable(Buffer.from(text), 'utf-8');
const buildSheet = (rowCount) => `Name,Amount,Day\n${'Rent,1,1\n'.repeat(rowCount)}`;

test('CP949 read as UTF-8 is an encoding error', () => {
  expect(
    readCsvTable(readFileSync('test/fixtures/import/korean-excel-cp949.csv'), 'utf-8')
  ).toEqual({ error: 'encoding' });
});

test.each(['', ',,\n', 'Name,Amount\n'])('%j is empty', (text) => {
  expect(readText(text)).toEqual({ error: 'empty' });
});

test('20,000 rows are accepted', () => {
  expect(readText(buildSheet(20_000)).table.rows).toHaveLength(20_000);
});

test('20,001 rows are refused', () => {
  expect(readText(buildSheet(20_001))).toEqual({ error: 'tooManyRows' });
});

test('an unclosed quote is reported with its line', () => {
  expect(readText('Name,Amount\nRent,1\n"Gym,2\nTV,3')).toEqual({
    error: 'unclosedQuote',
    lineNumber: 3,
  });
});

test('line numbers count titles, empty rows and line breaks in cells', () => {
  const { table } = readText(
    'Bills, 2027\r\n\r\nName;Memo\r\nRent;"a\r\nb"\r\n\r\nGym;c'
  );
  expect(table.rows.map(({ lineNumber }) => lineNumber)).toEqual([4, 7]);
});

test('a sheet without a header keeps its first row', () => {
  expect(readText('월세,550000,25\n헬스장,66000,3').table).toMatchObject({
    headers: ['', '', ''],
    rows: [{ lineNumber: 1 }, { lineNumber: 2 }],
  });
});
