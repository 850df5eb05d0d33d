import { useReminderSync } from '@/features/reminders/ReminderProvider';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { logError } from '@/lib/logError';
import type { Household } from '@/lib/model';
import { useServices } from '@/services/servicesContext';
import { resetViewState } from '@/store/viewStore';

/** Returns a function that replaces all data and discards everything derived from it. */
export function useReplaceHousehold() {
  const { files } = useServices();
  const sync = useReminderSync();
  const runWrite = useWrite();
  const showToast = useToast();

  return (household: Household, successMessage: string) =>
    runWrite(async (actions) => {
      await actions.replaceHousehold(household);
      resetViewState();
      sync.resetNotifications();
      files.clearCachedFiles().catch((error) => logError('Cache cleanup', error));
      showToast(successMessage);
    });
}
