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

    const notificationId =
      existing && !reissuesAll && isUpToDate(existing, planned)
        ? id
        : await scheduler.schedule(expenseId, fireAt, title, body, { id, paymentDate });
    if (notificationId !== null) logEntriesById.set(id, toLogEntry(planned));
  }

  // Cancelling first keeps the device below its limit.
  for (const notification of pending) {
    await cancelIfObsolete(notification).catch((error) => errors.push(error));
  }
  for (const planned of plan) {
    await scheduleIfChanged(planned).catch((error) => errors.push(error));
  }
  return { scheduleLog: [...logEntriesById.values()], errors };
}
