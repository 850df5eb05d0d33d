import { getLocales } from 'expo-localization';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  createReminderSync,
  type ReminderState,
  type ReminderSync,
} from '@/features/reminders/reminderSync';
import { startSyncTriggers } from '@/features/reminders/syncTriggers';
import { I18N_INSTANCES, resolveLanguage } from '@/locales/i18n';
import { useServices } from '@/services/servicesContext';
import { useHouseholdStore } from '@/store/householdContext';

const ReminderContext = createContext<ReminderSync | null>(null);

export function ReminderProvider({ children }: { children: ReactNode }) {
  const { repository, scheduler } = useServices();
  const store = useHouseholdStore();

  function getTranslator() {
    const language = resolveLanguage(store.getState().settings.language, getLocales());
    return I18N_INSTANCES[language].t;
  }

  const [sync] = useState(() =>
    createReminderSync({ store, repository, scheduler, getTranslator })
  );
  useEffect(() => startSyncTriggers(sync, store, scheduler), [sync, store, scheduler]);

  return <ReminderContext value={sync}>{children}</ReminderContext>;
}

export function useReminderSync(): ReminderSync {
  const sync = use(ReminderContext);
  if (!sync) throw new Error('useReminderSync requires a ReminderProvider');
  return sync;
}

export function useReminderState<Value>(
  selector: (state: ReminderState) => Value
): Value {
  return useStore(useReminderSync().state, selector);
}
