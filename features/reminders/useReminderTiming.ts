import { useMemo } from 'react';
import { getAnnouncedPayments } from '@/features/reminders/ledger';
import { useReminderState } from '@/features/reminders/ReminderProvider';
import {
  createReminderTiming,
  type ReminderTiming,
} from '@/features/reminders/reminderTiming';
import { useClockStore } from '@/store/clockStore';
import { useHousehold } from '@/store/householdContext';

export function useReminderTiming(): ReminderTiming {
  const settings = useHousehold((household) => household.settings);
  const ledger = useReminderState((state) => state.ledger);
  const now = useClockStore((clock) => clock.now);
  return useMemo(
    () =>
      createReminderTiming({
        settings,
        now,
        announced: getAnnouncedPayments(ledger, now),
      }),
    [settings, ledger, now]
  );
}
