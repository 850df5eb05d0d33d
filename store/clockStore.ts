import { AppState } from 'react-native';
import { create } from 'zustand';
import { toIsoDate } from '@/lib/dates';

const MINUTE_MS = 60_000;

function readClock() {
  const now = new Date();
  return {
    today: toIsoDate(now),
    /** Epoch milliseconds, at most one minute old. */
    now: now.getTime(),
    timezoneOffset: now.getTimezoneOffset(),
  };
}

export const useClockStore = create(readClock);

/** Updates the store on each full minute and on return to the foreground. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateClock() {
    clearTimeout(timer);
    useClockStore.setState(readClock());
    timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  updateClock();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') updateClock();
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
