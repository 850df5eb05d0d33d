import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import { padTwoDigits } from '@/lib/dates';
import type { IsoDate, IsoMonth, Language } from '@/lib/model';

dayjs.extend(advancedFormat);

const DATE_PATTERNS = {
  dayOrdinal: { en: 'Do', ko: 'D일' },
  monthDay: { en: 'MMM D', ko: 'M월 D일' },
  weekdayMonthDay: { en: 'ddd, MMM D', ko: 'M월 D일 (ddd)' },
  fullDate: { en: 'MMM D, YYYY', ko: 'YYYY년 M월 D일' },
  month: { en: 'MMM', ko: 'M월' },
  monthYear: { en: 'MMMM YYYY', ko: 'YYYY년 M월' },
  shortMonthYear: { en: 'MMM YYYY', ko: 'YYYY년 M월' },
  year: { en: 'YYYY', ko: 'YYYY년' },
} satisfies Record<string, Record<Language, string>>;

type DateStyle = keyof typeof DATE_PATTERNS;

export function createDateFormat(language: Language, today: IsoDate) {
  function formatDate(dateOrMonth: IsoDate | IsoMonth, style: DateStyle): string {
    return dayjs(dateOrMonth).locale(language).format(DATE_PATTERNS[style][language]);
  }

  return {
    formatDate,

    /** Uses `style` within the current year, and adds the year outside it. */
    formatNearDate(date: IsoDate, style: 'monthDay' | 'weekdayMonthDay'): string {
      return formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? style : 'fullDate'
      );
    },

    formatDayOrdinal(day: number): string {
      return formatDate(`2000-01-${padTwoDigits(day)}`, 'dayOrdinal');
    },

    /** Returns `J` or `1`, for a chart axis with twelve labels. */
    formatNarrowMonth(month: IsoMonth): string {
      return language === 'ko'
        ? String(Number(month.slice(5)))
        : formatDate(month, 'month').charAt(0);
    },

    /** `weekday` is 0 for Sunday. */
    formatNarrowWeekday(weekday: number): string {
      return dayjs(today).day(weekday).locale(language).format('dd').charAt(0);
    },
  };
}

export type DateFormat = ReturnType<typeof createDateFormat>;

export function formatTime(hour: number, minute: number): string {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}
