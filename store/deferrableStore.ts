import type { HouseholdStore } from '@/store/householdStore';

/** Long enough for the visible screen to render a change and finish its transition. */
export const DEFERRAL_MS = 300;

/** Returns a view of `source` that delays its change notifications while deferred. */
export function createDeferrableStore(source: HouseholdStore) {
  const pendingNotifications = new Map<unknown, () => void>();
  let isDeferred = false;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flushNotifications(): void {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    for (const notifyListener of pendingNotifications.values()) notifyListener();
    pendingNotifications.clear();
  }

  const store: HouseholdStore = {
    ...source,
    subscribe(listener) {
      const unsubscribe = source.subscribe((current, previous) => {
        if (!isDeferred) return listener(current, previous);
        pendingNotifications.set(listener, () => listener(current, previous));
        flushTimer ??= setTimeout(flushNotifications, DEFERRAL_MS);
      });
      return () => {
        unsubscribe();
        pendingNotifications.delete(listener);
      };
    },
  };

  function setDeferred(shouldDefer: boolean): void {
    isDeferred = shouldDefer;
    if (!isDeferred) flushNotifications();
  }

  return { store, setDeferred };
}
