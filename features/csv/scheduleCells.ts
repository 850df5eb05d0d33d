import { type CsvField, toKeyword } from '@/features/csv/columns';
import {
  type DateOrder,
  matchDateCell,
  matchMonthDayCell,
  parseDateCell,
} from '@/features/csv/dateCell';
import { isOneTimeCell, parseIntervalCell } from '@/features/csv/keywordCells';
import { RowError } from '@/features/csv/rowError';
import {
  addMonths,
  getDayOfMonth,
  getFirstDate,
  getMonth,
  isValidDate,
  padTwoDigits,
  toMonthIndex,
} from '@/lib/dates';
import { convertToOneTime } from '@/lib/lifecycle';
import { type Expense, type IsoDate, type IsoMonth, LAST_BILLING_DAY } from '@/lib/model';
import { getFirstBillingMonth } from '@/lib/schedule';

export type FieldCells = Record<CsvField, string>;

const LAST_DAY_PATTERN = /^(매월|매달)?(말일?|월말|마지막날|last|lastday|endofmonth)$/;
const DAY_PATTERN =
  /^(?:매월|매달|every|day)?\s*(\d{1,2})(?:\.0*)?\s*(?:일|st|nd|rd|th)?$/i;
/** Completes a date without a year. A leap year, so that February 29 is valid. */
const PLACEHOLDER_YEAR = 2000;

/** When an expense is due, at the precision that its cell gives. */
interface DueDay {
  day: number;
  /** A month in which it is due. Only its position in the year matters. */
  dueMonth?: IsoMonth;
  date?: IsoDate;
}

function toDueDay(date: IsoDate): DueDay {
  return { day: getDayOfMonth(date), dueMonth: getMonth(date), date };
}

function parseDueDayCell(cell: string, order: DateOrder): DueDay | null {
  if (cell === '') return null;
  if (LAST_DAY_PATTERN.test(toKeyword(cell))) return { day: LAST_BILLING_DAY };

  const day = Number(DAY_PATTERN.exec(cell.normalize('NFKC'))?.[1]);
  if (day >= 1 && day <= LAST_BILLING_DAY) return { day };

  const date = matchDateCell(cell, order);
  if (date) return toDueDay(date);

  const monthDay = matchMonthDayCell(cell);
  const yearlessDate =
    monthDay &&
    [PLACEHOLDER_YEAR, monthDay.month, monthDay.day].map(padTwoDigits).join('-');
  if (!yearlessDate || !isValidDate(yearlessDate))
    throw new RowError('csv.rowErrors.invalidDay', cell);
  return { ...toDueDay(yearlessDate), date: undefined };
}

/** Returns the cycle word of a billing day such as `매년 3월 12일`, or an empty string. */
function getIntervalPrefix(billingDayCell: string): string {
  return /^[가-힣]+(?=\s*\d)/.exec(billingDayCell)?.[0] ?? '';
}

/** Delays the start of `expense` until its cycle has a payment in `dueMonth`. */
function alignStartDate(
  expense: Expense,
  billingDay: number,
  dueMonth: IsoMonth
): IsoDate {
  const { startDate, intervalMonths } = expense;
  const firstMonth = getFirstBillingMonth(startDate, billingDay);
  const remainder = (toMonthIndex(dueMonth) - firstMonth.index) % intervalMonths;
  const delayMonths = (remainder + intervalMonths) % intervalMonths;
  return delayMonths === 0
    ? startDate
    : getFirstDate(addMonths(firstMonth.isoMonth, delayMonths));
}

/** Returns the new `expense` with the schedule that `cells` describe. */
export function applyScheduleCells(
  expense: Expense,
  cells: FieldCells,
  order: DateOrder
): Expense {
  const fromDayCell = parseDueDayCell(cells.billingDay, order);
  const fromDateCell = parseDueDayCell(cells.date, order);
  const givenStartDate = parseDateCell(cells.startDate, order);
  const dueDate = fromDateCell?.date ?? fromDayCell?.date;

  if (isOneTimeCell(cells.kind) || isOneTimeCell(cells.interval)) {
    const date = dueDate ?? givenStartDate;
    if (!date) throw new RowError('csv.rowErrors.missingDate');
    return convertToOneTime(expense, date);
  }

  const billingDay =
    fromDayCell?.day ??
    fromDateCell?.day ??
    (givenStartDate && getDayOfMonth(givenStartDate));
  if (!billingDay) throw new RowError('csv.rowErrors.missingDay');

  const recurring: Expense = {
    ...expense,
    billingDay,
    intervalMonths: parseIntervalCell(
      cells.interval || getIntervalPrefix(cells.billingDay)
    ),
    startDate:
      givenStartDate ?? (dueDate ? getFirstDate(getMonth(dueDate)) : expense.startDate),
    endDate: parseDateCell(cells.endDate, order),
    trialEndDate: parseDateCell(cells.trialEndDate, order),
  };

  const dueMonth = fromDateCell?.dueMonth ?? fromDayCell?.dueMonth;
  if (recurring.intervalMonths > 1 && !dueMonth && !givenStartDate) {
    throw new RowError('csv.rowErrors.missingMonth', cells.interval);
  }
  const startDate = dueMonth
    ? alignStartDate(recurring, billingDay, dueMonth)
    : recurring.startDate;
  if (recurring.endDate !== null && recurring.endDate < startDate) {
    throw new RowError('errors.endBeforeStart', cells.endDate);
  }
  return { ...recurring, startDate };
}
