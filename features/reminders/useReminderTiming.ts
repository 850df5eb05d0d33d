import { useMemo } from 'react';
import { useReminderState } from '@/features/reminders/ReminderProvider';
import {
  createReminderTiming,
  type ReminderTiming,
} from '@/features/reminders/reminderTiming';
import { getAnnouncedPayments } from '@/features/reminders/scheduleLog';
import { useClockStore } from '@/store/clockStore';
import { useHousehold } from '@/store/householdContext';

export function useReminderTiming(): ReminderTiming {
  const settings = useHousehold((household) => household.settings);
  const scheduleLog = useReminderState((state) => state.scheduleLog);
  const now = useClockStore((clock) => clock.now);
  return useMemo(
    () =>
      createReminderTiming({
        settings,
        now,
        announced: getAnnouncedPayments(scheduleLog, now),
      }),
    [settings, scheduleLog, now]
  );
}
