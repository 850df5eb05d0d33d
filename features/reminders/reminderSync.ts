import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReminderRecord, Repository } from '@/database/repository';
import {
  reconcileNotifications,
  TEST_NOTIFICATION_ID,
} from '@/features/reminders/reconcile';
import { planNotifications } from '@/features/reminders/reminderPlan';
import {
  getAnnouncedPayments,
  getNotificationIds,
  pruneScheduleLog,
  type ScheduleLogEntry,
} from '@/features/reminders/scheduleLog';
import { logError } from '@/lib/logError';
import { createSerialQueue } from '@/lib/serialQueue';
import type {
  PermissionStatus,
  ReminderScheduler,
} from '@/services/reminders/reminderScheduler';
import type { HouseholdStore } from '@/store/householdStore';

export const TEST_REMINDER_DELAY_SECONDS = 5;

/** Stored as `ReminderRecord.syncState`. */
interface PersistedState {
  /** Android reports the same status before the first request and after one refusal. */
  hasRequestedPermission: boolean;
  scheduleLog: ScheduleLogEntry[];
}

export interface ReminderState extends PersistedState {
  permission: PermissionStatus;
  notificationIds: ReminderRecord['notificationIds'];
  hasFailed: boolean;
}

interface ReminderSyncDependencies {
  store: HouseholdStore;
  repository: Repository;
  scheduler: ReminderScheduler;
  getTranslator: () => TFunction;
}

export function createReminderSync(dependencies: ReminderSyncDependencies) {
  const { store, repository, scheduler, getTranslator } = dependencies;
  const state = createStore<ReminderState>(() => ({
    permission: 'undetermined',
    hasRequestedPermission: false,
    scheduleLog: [],
    notificationIds: {},
    hasFailed: false,
  }));
  const enqueueTask = createSerialQueue();
  let queuedSync: Promise<void> | null = null;
  let isStateRestored = false;
  // True on a cold start: a force-stop on Android drops the alarms but keeps their list.
  let needsFullSync = true;
  let canPrompt = false;

  async function loadRecord(): Promise<ReminderRecord> {
    const record = await repository.loadReminderRecord();
    // Restored once: after a failed write, the state in memory is the newer one.
    if (!isStateRestored && record.syncState)
      state.setState(JSON.parse(record.syncState));
    isStateRestored = true;
    return record;
  }

  async function saveRecordIfChanged(storedRecord: ReminderRecord) {
    const { hasRequestedPermission, scheduleLog, notificationIds } = state.getState();
    const persistedState: PersistedState = { hasRequestedPermission, scheduleLog };
    const syncState = JSON.stringify(persistedState);
    const isUnchanged =
      syncState === storedRecord.syncState &&
      shallow(notificationIds, storedRecord.notificationIds);
    if (isUnchanged) return;
    await repository
      .saveReminderRecord({ notificationIds, syncState })
      .catch((error) => logError('Reminder record write', error));
  }

  async function resolvePermission(): Promise<PermissionStatus> {
    const status = await scheduler.getPermission();
    if (status !== 'undetermined') {
      state.setState({ hasRequestedPermission: true });
      return status;
    }
    if (state.getState().hasRequestedPermission) return 'denied';
    if (!canPrompt) return status;

    const answer = await scheduler.requestPermission();
    state.setState({ hasRequestedPermission: true });
    return answer;
  }

  async function configureScheduler() {
    const t = getTranslator();
    const vibrates = store.getState().settings.hapticsOn;
    const channelName = t(
      vibrates ? 'notification.channel' : 'notification.channelNoVibration'
    );
    await scheduler.configure({ vibrates, channelName });
  }

  async function runSync(reissuesAll: boolean) {
    const storedRecord = await loadRecord();
    // Android shows the permission dialog only once a channel exists.
    await configureScheduler();
    const permission = await resolvePermission();
    state.setState({ permission });

    const pending = await scheduler.listPending();
    const household = store.getState();
    const now = Date.now();
    const pendingIds = new Set(pending.map(({ id }) => id));
    const previousScheduleLog = pruneScheduleLog(
      state.getState().scheduleLog,
      pendingIds,
      now
    );
    const plan = planNotifications({
      expenses: permission === 'granted' ? household.expenses : [],
      settings: household.settings,
      announced: getAnnouncedPayments(previousScheduleLog, now),
      capacity: scheduler.capacity,
      now,
      t: getTranslator(),
    });

    const { scheduleLog, errors } = await reconcileNotifications({
      scheduler,
      household,
      plan,
      pending,
      scheduleLog: previousScheduleLog,
      reissuesAll,
    });
    state.setState({
      scheduleLog,
      notificationIds: getNotificationIds(scheduleLog, now),
    });
    await saveRecordIfChanged(storedRecord);
    if (errors.length > 0) throw errors[0];
  }

  /** Queues a sync, or joins one that has not started. Never rejects. */
  function requestSync(): Promise<void> {
    queuedSync ??= enqueueTask(async () => {
      const reissuesAll = needsFullSync;
      needsFullSync = false;
      queuedSync = null;
      try {
        await runSync(reissuesAll);
        state.setState({ hasFailed: false });
      } catch (error) {
        logError('Reminder sync', error);
        needsFullSync ||= reissuesAll;
        state.setState({ hasFailed: true });
      }
    });
    return queuedSync;
  }

  /** Like `requestSync`, and schedules unchanged notifications again. */
  function requestFullSync(): Promise<void> {
    needsFullSync = true;
    return requestSync();
  }

  /** Like `requestSync`, and shows the permission dialog if it was never shown. */
  function requestSyncWithPrompt(): Promise<void> {
    canPrompt = true;
    return requestSync();
  }

  /** Resolves to false if the permission is missing. */
  async function sendTestReminder(): Promise<boolean> {
    await requestSyncWithPrompt();
    const t = getTranslator();
    const notificationId = await scheduler.schedule(
      null,
      Date.now() + TEST_REMINDER_DELAY_SECONDS * 1000,
      t('notification.testTitle'),
      t('notification.testBody'),
      { id: TEST_NOTIFICATION_ID, paymentDate: null }
    );
    return notificationId !== null;
  }

  /** Removes all notifications, including delivered ones, and then syncs. */
  function resetNotifications(): Promise<void> {
    queuedSync = null;
    enqueueTask(() => scheduler.clearAll()).catch((error) =>
      logError('Notification reset', error)
    );
    return requestSync();
  }

  return {
    state,
    requestSync,
    requestFullSync,
    requestSyncWithPrompt,
    sendTestReminder,
    resetNotifications,
  };
}

export type ReminderSync = ReturnType<typeof createReminderSync>;
