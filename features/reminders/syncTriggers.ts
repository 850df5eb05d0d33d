import { AppState } from 'react-native';
import type { ReminderSync } from '@/features/reminders/reminderSync';
import type { Expense, Household, Settings } from '@/lib/model';
import type { ReminderScheduler } from '@/services/reminders/reminderScheduler';
import { useClockStore } from '@/store/clockStore';
import type { HouseholdStore } from '@/store/householdStore';

const NOTIFICATION_SETTINGS: (keyof Settings)[] = [
  'reminderHour',
  'reminderMinute',
  'usdKrwRate',
  'language',
  'hapticsOn',
];

export function needsReminder({ reminderOn, amount }: Expense): boolean {
  return reminderOn && amount !== null;
}

/** Syncs now and after every event that can change the plan. Returns the cleanup. */
export function startSyncTriggers(
  sync: ReminderSync,
  store: HouseholdStore,
  scheduler: ReminderScheduler
): () => void {
  function handleHouseholdChange(current: Household, previous: Household) {
    const haveExpensesChanged = current.expenses !== previous.expenses;
    const haveSettingsChanged = NOTIFICATION_SETTINGS.some(
      (key) => current.settings[key] !== previous.settings[key]
    );
    if (haveExpensesChanged && current.expenses.some(needsReminder)) {
      sync.requestSyncWithPrompt();
    } else if (haveExpensesChanged || haveSettingsChanged) {
      sync.requestSync();
    }
  }

  const unsubscribeFromHousehold = store.subscribe(handleHouseholdChange);
  const unsubscribeFromDeliveries = scheduler.addDeliveryListener(sync.requestSync);
  const unsubscribeFromClock = useClockStore.subscribe((current, previous) => {
    if (current.timezoneOffset !== previous.timezoneOffset) sync.requestSync();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') sync.requestSync();
  });
  sync.requestSync();

  return () => {
    unsubscribeFromHousehold();
    unsubscribeFromDeliveries();
    unsubscribeFromClock();
    appStateSubscription.remove();
  };
}
