import type { PlannedNotification } from '@/features/reminders/reminderPlan';
import type { AnnouncedPayments } from '@/features/reminders/reminderTiming';
import { addDays, toIsoDate } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';

/**
 * A notification that was scheduled. The device forgets a notification once it fires;
 * the ledger does not, so that no payment is announced twice. It holds no user text.
 */
export type LedgerEntry = Omit<PlannedNotification, 'title' | 'body'>;

export function toLedgerEntry(notification: PlannedNotification): LedgerEntry {
  const { id, kind, fireAt, paymentDate, expenseId, namedExpenseIds } = notification;
  return { id, kind, fireAt, paymentDate, expenseId, namedExpenseIds };
}

/** Drops entries whose payment is over, and future ones that the device does not hold. */
export function pruneLedger(
  ledger: readonly LedgerEntry[],
  pendingIds: ReadonlySet<string>,
  now: number
): LedgerEntry[] {
  // A change of time zone can move the date back by one day.
  const yesterday = addDays(toIsoDate(now), -1);
  return ledger.filter(({ id, fireAt, paymentDate }) =>
    fireAt <= now ? paymentDate >= yesterday : pendingIds.has(id)
  );
}

export function getAnnouncedPayments(
  ledger: readonly LedgerEntry[],
  now: number
): AnnouncedPayments {
  const announced = new Map<IsoDate, Set<string>>();
  for (const { fireAt, paymentDate, namedExpenseIds } of ledger) {
    if (fireAt > now) continue;
    const expenseIds = announced.get(paymentDate) ?? new Set();
    for (const expenseId of namedExpenseIds) expenseIds.add(expenseId);
    announced.set(paymentDate, expenseIds);
  }
  return announced;
}

/** Maps each expense that has a future reminder to that notification's id. */
export function getNotificationIds(
  ledger: readonly LedgerEntry[],
  now: number
): Record<string, string> {
  return Object.fromEntries(
    ledger
      .filter(({ expenseId, fireAt }) => expenseId !== null && fireAt > now)
      .map(({ expenseId, id }) => [expenseId, id])
  );
}
