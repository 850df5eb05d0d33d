import type { PlannedNotification } from '@/features/reminders/reminderPlan';
import type { AnnouncedPayments } from '@/features/reminders/reminderTiming';
import { addDays, toIsoDate } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';

/**
 * A notification that was scheduled. The device forgets a notification once it fires;
 * the log does not, so that no payment is announced twice. It holds no user text.
 */
export type ScheduleLogEntry = Omit<PlannedNotification, 'title' | 'body'>;

export function toLogEntry(notification: PlannedNotification): ScheduleLogEntry {
  const { id, kind, fireAt, paymentDate, expenseId, namedExpenseIds } = notification;
  return { id, kind, fireAt, paymentDate, expenseId, namedExpenseIds };
}

/** Drops entries whose payment is over, and future ones that the device does not hold. */
export function pruneScheduleLog(
  scheduleLog: readonly ScheduleLogEntry[],
  pendingIds: ReadonlySet<string>,
  now: number
): ScheduleLogEntry[] {
  // A change of time zone can move the date back by one day.
  const yesterday = addDays(toIsoDate(now), -1);
  return scheduleLog.filter(({ id, fireAt, paymentDate }) =>
    fireAt <= now ? paymentDate >= yesterday : pendingIds.has(id)
  );
}

export function getAnnouncedPayments(
  scheduleLog: readonly ScheduleLogEntry[],
  now: number
): AnnouncedPayments {
  const announced = new Map<IsoDate, Set<string>>();
  for (const { fireAt, paymentDate, namedExpenseIds } of scheduleLog) {
    if (fireAt > now) continue;
    const expenseIds = announced.get(paymentDate) ?? new Set();
    for (const expenseId of namedExpenseIds) expenseIds.add(expenseId);
    announced.set(paymentDate, expenseIds);
  }
  return announced;
}

/** Maps each expense that has a future reminder to that notification's id. */
export function getNotificationIds(
  scheduleLog: readonly ScheduleLogEntry[],
  now: number
): Record<string, string> {
  return Object.fromEntries(
    scheduleLog
      .filter(({ expenseId, fireAt }) => expenseId !== null && fireAt > now)
      .map(({ expenseId, id }) => [expenseId, id])
  );
}
