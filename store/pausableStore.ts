import type { HouseholdStore } from '@/store/householdStore';

/** Returns a view of `source` that holds back its change notifications while paused. */
export function createPausableStore(source: HouseholdStore) {
  const pendingNotifications = new Map<unknown, () => void>();
  let isPaused = false;

  const store: HouseholdStore = {
    ...source,
    subscribe(listener) {
      const unsubscribe = source.subscribe((current, previous) => {
        if (isPaused)
          pendingNotifications.set(listener, () => listener(current, previous));
        else listener(current, previous);
      });
      return () => {
        unsubscribe();
        pendingNotifications.delete(listener);
      };
    },
  };

  function setPaused(shouldPause: boolean): void {
    isPaused = shouldPause;
    if (isPaused) return;
    for (const notifyListener of pendingNotifications.values()) notifyListener();
    pendingNotifications.clear();
  }

  return { store, setPaused };
}
