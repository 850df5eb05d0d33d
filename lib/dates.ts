import dayjs from 'dayjs';
import type { IsoDate, IsoMonth } from '@/lib/model';

export const MIN_DATE: IsoDate = '1990-01-01';
export const MAX_DATE: IsoDate = '2100-12-31';
/** Sunday to Saturday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar day of `instant` in the device's time zone. */
export function toIsoDate(instant: Date | number): IsoDate {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

/** True for an existing day, in ISO format, from `MIN_DATE` to `MAX_DATE`. */
export function isValidDate(text: string): boolean {
  return (
    text >= MIN_DATE && text <= MAX_DATE && dayjs(text).format(ISO_DATE_FORMAT) === text
  );
}

export function isValidMonth(text: string): boolean {
  return isValidDate(getFirstDate(text));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  // Rounded, because a day starts at 01:00 where daylight saving begins at midnight.
  return Math.round(dayjs(toDate).diff(fromDate, 'day', true));
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Returns the number of months since January of year 0. */
export function toMonthIndex(dateOrMonth: IsoDate | IsoMonth): number {
  return Number(dateOrMonth.slice(0, 4)) * 12 + Number(dateOrMonth.slice(5, 7)) - 1;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export interface CalendarMonth {
  index: number;
  isoMonth: IsoMonth;
  dates: IsoDate[];
  lastDate: IsoDate;
}

// Cached so that computing thousands of payments neither parses nor formats a date.
const calendarMonthCache = new Map<number, CalendarMonth>();

export function getCalendarMonth(index: number): CalendarMonth {
  const cached = calendarMonthCache.get(index);
  if (cached) return cached;

  const isoMonth = `${Math.floor(index / 12)}-${padTwoDigits((index % 12) + 1)}`;
  const dayCount = dayjs(getFirstDate(isoMonth)).daysInMonth();
  const dates = Array.from(
    { length: dayCount },
    (_, dayIndex) => `${isoMonth}-${padTwoDigits(dayIndex + 1)}`
  );
  const month = { index, isoMonth, dates, lastDate: `${isoMonth}-${dayCount}` };
  calendarMonthCache.set(index, month);
  return month;
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return getCalendarMonth(toMonthIndex(month) + monthCount).isoMonth;
}

export function listMonths(firstMonth: IsoMonth, monthCount: number): IsoMonth[] {
  return Array.from({ length: monthCount }, (_, offset) => addMonths(firstMonth, offset));
}

export function getFirstDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getLastDate(month: IsoMonth): IsoDate {
  return getCalendarMonth(toMonthIndex(month)).lastDate;
}

/** Returns `day` of `month`, or its last day if the month is shorter. */
export function getClampedDate(month: CalendarMonth, day: number): IsoDate {
  return month.dates[day - 1] ?? month.lastDate;
}

export function listDates(month: IsoMonth): IsoDate[] {
  return getCalendarMonth(toMonthIndex(month)).dates;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return dayjs(date).day();
}
