import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import {
  createReminderTiming,
  type ReminderTimingInput,
} from '@/features/reminders/reminderTiming';
import { addDays, toIsoDate } from '@/lib/dates';
import type { Expense, IsoDate } from '@/lib/model';
import { formatMoneyWithKrw } from '@/lib/money';
import { comparePayments, findFollowingPayment, type Payment } from '@/lib/payments';

const STANDBY_HORIZON_MONTHS = 12;

/**
 * - `reminder`: the next payment of one expense.
 * - `standby`: the other payments of one day, for a user who does not open the app.
 * - `final`: asks the user to open the app, where the coverage ends.
 */
type NotificationKind = 'reminder' | 'standby' | 'final';

export interface PlannedNotification {
  id: string;
  kind: NotificationKind;
  fireAt: number;
  paymentDate: IsoDate;
  /** The owner of a `reminder`, otherwise null. */
  expenseId: string | null;
  /** The expenses that `body` names. */
  namedExpenseIds: string[];
  title: string;
  body: string;
}

interface PlanInput extends ReminderTimingInput {
  expenses: readonly Expense[];
  capacity: number;
  t: TFunction;
}

interface Slot {
  kind: NotificationKind;
  paymentDate: IsoDate;
  payments: Payment[];
}

/** `nextPayments` is sorted and holds at most one payment per expense. */
function allocateSlots(
  nextPayments: Payment[],
  { capacity, now, settings }: PlanInput
): Slot[] {
  const listFollowingPayments = (payments: Payment[]) =>
    payments.flatMap(
      (payment) => findFollowingPayment(payment, settings.usdKrwRate) ?? []
    );
  const lastFireDate = toIsoDate(
    dayjs(now).add(STANDBY_HORIZON_MONTHS, 'month').toDate()
  );
  const horizonDate = addDays(lastFireDate, 1);
  // One slot is reserved for the final notice.
  const usableSlotCount = capacity - 1;

  const reminded = nextPayments.slice(0, usableSlotCount);
  const slots = reminded.map(
    (payment): Slot => ({
      kind: 'reminder',
      paymentDate: payment.date,
      payments: [payment],
    })
  );

  // Holds the first uncovered payment of each expense.
  let uncovered = [
    ...nextPayments.slice(usableSlotCount),
    ...listFollowingPayments(reminded),
  ];
  uncovered.sort(comparePayments);

  while (uncovered[0]) {
    const paymentDate = uncovered[0].date;
    if (slots.length === usableSlotCount || paymentDate > horizonDate) {
      slots.push({ kind: 'final', paymentDate, payments: [] });
      break;
    }
    const payments = uncovered.filter(({ date }) => date === paymentDate);
    slots.push({ kind: 'standby', paymentDate, payments });
    uncovered = [...uncovered.slice(payments.length), ...listFollowingPayments(payments)];
    uncovered.sort(comparePayments);
  }
  return slots;
}

/** Returns the notifications that should be pending at `now`. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { expenses, settings, t } = input;
  const timing = createReminderTiming(input);
  const nextPayments = timing.listRemindablePayments(
    expenses.filter(({ reminderOn }) => reminderOn)
  );

  const formatLine = (payment: Payment) =>
    `${payment.expense.name} · ${formatMoneyWithKrw(payment, settings.usdKrwRate)}`;
  const paymentTitle = t('notification.title');

  return allocateSlots(nextPayments, input).map(({ kind, paymentDate, payments }) => {
    const namedExpenseIds = payments.map(({ expense }) => expense.id);
    const expenseId = kind === 'reminder' ? (namedExpenseIds[0] ?? null) : null;
    const isFinal = kind === 'final';
    return {
      // The date is part of the id, so next month's reminder never replaces a late one.
      id: [kind, paymentDate, expenseId].filter(Boolean).join(':'),
      kind,
      fireAt: timing.getFireTime(paymentDate),
      paymentDate,
      expenseId,
      namedExpenseIds,
      title: isFinal ? t('notification.finalTitle') : paymentTitle,
      body: isFinal ? t('notification.finalBody') : payments.map(formatLine).join('\n'),
    };
  });
}
