import dayjs from 'dayjs';
import { addDays, toIsoDate } from '@/lib/dates';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Expense, IsoDate, Settings } from '@/lib/model';
import {
  comparePayments,
  findFollowingPayment,
  findNextPayment,
  type Payment,
} from '@/lib/payments';

/** The ids of the expenses whose reminder has already fired, by payment date. */
export type AnnouncedPayments = ReadonlyMap<IsoDate, ReadonlySet<string>>;

export interface ReminderTimingInput {
  settings: Pick<Settings, 'reminderHour' | 'reminderMinute' | 'usdKrwRate'>;
  /** Epoch milliseconds. */
  now: number;
  announced: AnnouncedPayments;
}

export function createReminderTiming({ settings, now, announced }: ReminderTimingInput) {
  const { reminderHour, reminderMinute, usdKrwRate } = settings;

  /** Returns the reminder time on the day before `paymentDate`, in the device's zone. */
  function getFireTime(paymentDate: IsoDate): number {
    const day = dayjs(paymentDate).subtract(1, 'day');
    return new Date(
      day.year(),
      day.month(),
      day.date(),
      reminderHour,
      reminderMinute
    ).getTime();
  }

  function isAnnounced({ date, expense }: Payment): boolean {
    return announced.get(date)?.has(expense.id) ?? false;
  }

  const tomorrow = addDays(toIsoDate(now), 1);
  const hasReminderTimePassed = getFireTime(tomorrow) <= now;
  const firstRemindableDate = hasReminderTimePassed ? addDays(tomorrow, 1) : tomorrow;

  /** Returns the first unannounced payment whose reminder time is still ahead. */
  const findRemindablePayment = memoizeByReference((expense: Expense) => {
    let payment = findNextPayment(expense, firstRemindableDate, usdKrwRate);
    while (payment && isAnnounced(payment)) {
      payment = findFollowingPayment(payment, usdKrwRate);
    }
    return payment;
  });

  return {
    getFireTime,
    findRemindablePayment,

    /** Lists the remindable payment of each expense that has one, soonest first. */
    listRemindablePayments(expenses: readonly Expense[]): Payment[] {
      return expenses
        .map(findRemindablePayment)
        .filter((payment) => payment !== null)
        .sort(comparePayments);
    },

    /** True if `expense` is due tomorrow and it is too late to announce that. */
    isTomorrowMissed(expense: Expense): boolean {
      const payment = findNextPayment(expense, tomorrow, usdKrwRate);
      return hasReminderTimePassed && payment?.date === tomorrow && !isAnnounced(payment);
    },
  };
}

export type ReminderTiming = ReturnType<typeof createReminderTiming>;
