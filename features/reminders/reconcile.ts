import type { PlannedNotification } from '@/features/reminders/reminderPlan';
import { type ScheduleLogEntry, toLogEntry } from '@/features/reminders/scheduleLog';
import { toIsoDate } from '@/lib/dates';
import type { Household } from '@/lib/model';
import type {
  PendingNotification,
  ReminderScheduler,
} from '@/services/reminders/reminderScheduler';

export const TEST_NOTIFICATION_ID = 'test';

interface ReconcileInput {
  scheduler: ReminderScheduler;
  household: Household;
  plan: readonly PlannedNotification[];
  pending: readonly PendingNotification[];
  scheduleLog: readonly ScheduleLogEntry[];
  /** Schedules unchanged notifications too. */
  reissuesAll: boolean;
}

function isDue({ fireAt }: PendingNotification): boolean {
  return fireAt <= Date.now();
}

/**
 * Makes the pending notifications match `plan`. A failed call does not stop the others;
 * the returned log records exactly the calls that succeeded.
 */
export async function reconcileNotifications(input: ReconcileInput) {
  const { scheduler, household, plan, pending, reissuesAll } = input;
  const logEntriesById = new Map(input.scheduleLog.map((entry) => [entry.id, entry]));
  const pendingById = new Map(
    pending.map((notification) => [notification.id, notification])
  );
  const plannedIds = new Set(plan.map(({ id }) => id));
  const errors: unknown[] = [];

  function isReminderOn(expenseId: string | null): boolean {
    return household.expenses.some(
      ({ id, reminderOn }) => id === expenseId && reminderOn
    );
  }

  // Android can deliver an hour late, so a due notification is kept until midnight.
  function isAwaitingDelivery(notification: PendingNotification): boolean {
    const { id, expenseId, fireAt } = notification;
    if (!isDue(notification) || toIsoDate(fireAt) !== toIsoDate(Date.now())) return false;
    return (logEntriesById.get(id)?.namedExpenseIds ?? [expenseId]).every(isReminderOn);
  }

  function isUpToDate(
    existing: PendingNotification,
    planned: PlannedNotification
  ): boolean {
    return (
      existing.fireAt === planned.fireAt &&
      existing.title === planned.title &&
      existing.body === planned.body &&
      existing.vibrates === household.settings.hapticsOn
    );
  }

  // True after a failed call has left another notification for one of the same payments.
  function isCoveredByOther({
    id,
    paymentDate,
    namedExpenseIds,
  }: PlannedNotification): boolean {
    return [...logEntriesById.values()]
      .filter((entry) => entry.id !== id && entry.paymentDate === paymentDate)
      .some((entry) =>
        entry.namedExpenseIds.some((expenseId) => namedExpenseIds.includes(expenseId))
      );
  }

  async function cancelIfObsolete(notification: PendingNotification) {
    const { id } = notification;
    if (id === TEST_NOTIFICATION_ID || plannedIds.has(id)) return;
    if (isAwaitingDelivery(notification)) return;
    await scheduler.cancel(id);
    logEntriesById.delete(id);
  }

  async function scheduleIfChanged(planned: PlannedNotification) {
    const { id, expenseId, fireAt, title, body, paymentDate } = planned;
    const existing = pendingById.get(id);
    // It became due during this sync; scheduling it again would announce it twice.
    if (existing && isDue(existing)) return;
    if (existing && !reissuesAll && isUpToDate(existing, planned)) {
      logEntriesById.set(id, toLogEntry(planned));
      return;
    }
    if (isCoveredByOther(planned)) return;

    const notificationId = await scheduler.schedule(expenseId, fireAt, title, body, {
      id,
      paymentDate,
    });
    if (notificationId !== null) logEntriesById.set(id, toLogEntry(planned));
  }

  // Cancelling first keeps the device below its limit.
  for (const notification of pending) {
    await cancelIfObsolete(notification).catch((error) => errors.push(error));
  }
  // Replacements precede additions, because a payment can move from one to the other.
  const replacements = plan.filter(({ id }) => pendingById.has(id));
  const additions = plan.filter(({ id }) => !pendingById.has(id));
  for (const planned of [...replacements, ...additions]) {
    await scheduleIfChanged(planned).catch((error) => errors.push(error));
  }
  return { scheduleLog: [...logEntriesById.values()], errors };
}
