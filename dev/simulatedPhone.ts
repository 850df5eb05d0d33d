import timekeeper from 'timekeeper';
import { create } from 'zustand';
import type {
  PendingNotification,
  PermissionStatus,
} from '@/services/reminders/reminderScheduler';
import { FakeScheduler } from '@/test/fakes/fakeScheduler';

const PERMISSION_KEY = 'jeonnal-dev-permission';
const CLOCK_OFFSET_KEY = 'jeonnal-dev-clock-offset';
const DELIVERY_INTERVAL_MS = 500;

export const scheduler = new FakeScheduler();

/** The system UI that is drawn above the app. */
export const useSystemOverlay = create(() => ({
  banners: [] as PendingNotification[],
  isSettingsOpen: false,
}));

/** On the web, AppState reports `active` for this event. */
function returnToForeground() {
  document.dispatchEvent(new Event('visibilitychange'));
}

function showDueNotifications() {
  const delivered = scheduler.deliverDue();
  if (delivered.length === 0) return;
  useSystemOverlay.setState(({ banners }) => ({ banners: [...banners, ...delivered] }));
}

export function setPermission(permission: PermissionStatus) {
  scheduler.permission = permission;
  returnToForeground();
}

/** Moves the running clock to `time`, or back to the real time for null. */
export function setClock(time: number | null) {
  timekeeper.reset();
  sessionStorage.setItem(CLOCK_OFFSET_KEY, String(time === null ? 0 : time - Date.now()));
  if (time !== null) timekeeper.travel(time);
  showDueNotifications();
  returnToForeground();
}

export function startSimulatedPhone() {
  const clockOffset = Number(sessionStorage.getItem(CLOCK_OFFSET_KEY));
  if (clockOffset !== 0) timekeeper.travel(Date.now() + clockOffset);

  const storedPermission = localStorage.getItem(PERMISSION_KEY);
  if (storedPermission) scheduler.permission = storedPermission as PermissionStatus;
  window.addEventListener('pagehide', () =>
    localStorage.setItem(PERMISSION_KEY, scheduler.permission)
  );

  setInterval(showDueNotifications, DELIVERY_INTERVAL_MS);
}
