import { useReminderState } from '@/features/reminders/ReminderProvider';
import { needsReminder } from '@/features/reminders/syncTriggers';
import { useHousehold } from '@/store/householdContext';

export function useIsPermissionDenied(): boolean {
  return useReminderState(({ permission }) => permission === 'denied');
}

/** True if a denied permission suppresses at least one reminder. */
export function useAreRemindersBlocked(): boolean {
  const hasReminder = useHousehold(({ expenses }) => expenses.some(needsReminder));
  return useIsPermissionDenied() && hasReminder;
}

export function useScheduledReminderCount(): number {
  return useReminderState(({ notificationIds }) => Object.keys(notificationIds).length);
}
