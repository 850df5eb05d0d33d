import { RowError } from '@/features/csv/rowError';
import { addDays, isValidDate, padTwoDigits } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';

/** The order of day and month in dates that end with the year. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

const MONTH_ABBREVIATIONS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_EPOCH: IsoDate = '1899-12-30';
const TIME_SUFFIX = /(?:t|\s)(?:오전 |오후 )?\d{1,2}:\d{2}.*$/;

function splitDate(cell: string) {
  const text = cell.normalize('NFKC').toLowerCase().replace(TIME_SUFFIX, '');
  const digitGroups =
    text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1 $2 $3').match(/\d+/g) ?? [];
  return {
    numbers: digitGroups.map(Number),
    namedMonth: MONTH_ABBREVIATIONS.findIndex((name) => text.includes(name)) + 1,
  };
}

/** Infers the order from cells such as `25/01/2027` that allow only one reading. */
export function detectDateOrder(cells: readonly string[]): DateOrder {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const [first = 0, second = 0, year = 0] = splitDate(cell).numbers;
    if (year > 31 && first > 12) orders.add('dayFirst');
    if (year > 31 && second > 12) orders.add('monthFirst');
  }
  const [order = 'unknown'] = orders;
  return orders.size === 1 ? order : 'unknown';
}

/** Returns year, month and day, or null if `cell` does not spell a full date. */
function readDateParts(cell: string, order: DateOrder): [number, number, number] | null {
  const { numbers, namedMonth } = splitDate(cell);
  const [first = 0, second = 0, third = 0] = numbers;

  if (namedMonth > 0 && numbers.length === 2) {
    if (first > 31) return [first, namedMonth, second];
    return [second < 100 ? 2000 + second : second, namedMonth, first];
  }
  if (numbers.length !== 3) return null;
  if (first > 99) return [first, second, third];
  if (cell.includes('년')) return [2000 + first, second, third];
  if (third > 99) {
    if (second > 12 || first === second) return [third, first, second];
    if (first > 12 || order === 'dayFirst') return [third, second, first];
    if (order === 'monthFirst') return [third, first, second];
  }
  throw new RowError('csv.rowErrors.ambiguousDate', cell);
}

/** Returns null if `cell` is not a full date, and throws if it is an invalid one. */
export function matchDateCell(cell: string, order: DateOrder): IsoDate | null {
  const isSerialNumber = /^\d{5}$/.test(cell);
  const date = isSerialNumber
    ? addDays(SPREADSHEET_EPOCH, Number(cell))
    : readDateParts(cell, order)?.map(padTwoDigits).join('-');
  if (date === undefined) return null;
  if (!isValidDate(date)) throw new RowError('csv.rowErrors.invalidDate', cell);
  return date;
}

/** Returns null for an empty cell. */
export function parseDateCell(cell: string, order: DateOrder): IsoDate | null {
  if (cell === '') return null;
  const date = matchDateCell(cell, order);
  if (date === null) throw new RowError('csv.rowErrors.invalidDate', cell);
  return date;
}

/** Reads a date without a year, such as `매년 3월 12일` or `Mar 12`. */
export function matchMonthDayCell(cell: string): { month: number; day: number } | null {
  const { numbers, namedMonth } = splitDate(cell);
  const [first = 0, second = 0] = numbers;
  if (namedMonth > 0 && numbers.length === 1) return { month: namedMonth, day: first };
  if (numbers.length === 2 && /\d\s*월\s*\d/.test(cell))
    return { month: first, day: second };
  return null;
}
