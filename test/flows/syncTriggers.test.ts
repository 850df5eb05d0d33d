import { startSyncTriggers } from '@/features/reminders/syncTriggers';
import { startClock } from '@/store/clockStore';
import { ReminderHarness } from '@/test/support/reminderHarness';

const MINUTE_MS = 60_000;

let requestSync;
let cleanups;

beforeEach(async () => {
  const { sync, store, scheduler } = await new ReminderHarness([]).launch();
  cleanups = [startClock(), startSyncTriggers(sync, store, scheduler)];
  requestSync = jest.spyOn(sync, 'requestSync');
});

afterEach(() => {
  for (const cleanUp of cleanups) cleanUp();
});

test('a passing minute requests no sync', () => {
  jest.advanceTimersByTime(MINUTE_MS);
  expect(requestSync).not.toHaveBeenCalled();
});

test('a change of time zone while the app is open requests a sync within a minute', () => {
  const otherOffset = new Date().getTimezoneOffset() + 60;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(otherOffset);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(requestSync).toHaveBeenCalledTimes(1);
});
