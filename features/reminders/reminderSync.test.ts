import { buildExpense } from '@/test/support/builders';
import { ReminderHarness, setLocalTime } from '@/test/support/reminderHarness';

jest.useFakeTimers();

const NETFLIX = buildExpense({ id: 'netflix' });
const JANUARY_ID = 'reminder:2027-01-08:netflix';
const FEBRUARY_ID = 'reminder:2027-02-08:netflix';

let phone: ReminderHarness;
const listPendingIds = () => phone.scheduler.getPending().map(({ id }) => id);
const listDeliveredIds = () => phone.scheduler.delivered.map(({ id }) => id);
const loadNotificationIds = async () =>
  (await phone.repository.loadReminderRecord()).notificationIds;

beforeEach(() => {
  setLocalTime('2027-01-07T08:00');
  phone = new ReminderHarness([NETFLIX]);
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
});

describe('after launch', () => {
  beforeEach(() => phone.launch());

  test('the reminder id is stored as notificationId', async () => {
    expect(await loadNotificationIds()).toEqual({ netflix: JANUARY_ID });
  });

  test('a sync without changes schedules nothing', async () => {
    const schedule = jest.spyOn(phone.scheduler, 'schedule');
    await phone.sync.requestSync();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('a cold start restores alarms that a force-stop dropped', async () => {
    phone.scheduler.dropAlarms();
    await phone.launch();
    phone.advanceTo('2027-01-07T09:00');
    expect(listDeliveredIds()).toEqual([JANUARY_ID]);
  });

  test('a standby notice that could not be cancelled is not doubled by a reminder', async () => {
    phone.advanceTo('2027-01-07T09:00');
    phone.scheduler.failureCount = 1;
    await phone.sync.requestSync();
    phone.advanceTo('2027-02-07T09:00');
    expect(listDeliveredIds()).toEqual([JANUARY_ID, 'standby:2027-02-08']);
  });

  test('switching the bell off leaves nothing pending', async () => {
    await phone.updateExpense('netflix', { reminderOn: false });
    expect(listPendingIds()).toEqual([]);
  });

  test('switching haptics off reissues everything without vibration', async () => {
    await phone.updateSettings({ hapticsOn: false });
    expect(new Set(phone.scheduler.getPending().map(({ vibrates }) => vibrates))).toEqual(
      new Set([false])
    );
  });

  test('changing the reminder time moves every notification', async () => {
    await phone.updateSettings({ reminderHour: 20 });
    expect(
      new Set(
        phone.scheduler.getPending().map(({ fireAt }) => new Date(fireAt).getHours())
      )
    ).toEqual(new Set([20]));
  });
});

describe('after the reminder fired', () => {
  beforeEach(async () => {
    await phone.launch();
    phone.advanceTo('2027-01-07T09:01');
    await phone.launch();
  });

  test("opening at 09:01 schedules next month's reminder", async () => {
    expect(await loadNotificationIds()).toEqual({ netflix: FEBRUARY_ID });
  });

  test('moving the time to 20:00 does not announce it again', async () => {
    await phone.updateSettings({ reminderHour: 20 });
    phone.advanceTo('2027-01-07T20:00');
    expect(listDeliveredIds()).toEqual([JANUARY_ID]);
  });

  test('moving the time to 20:00 announces an expense that was added since', async () => {
    await phone.store.actions.saveRecords({ expenses: [buildExpense({ id: 'new' })] });
    await phone.updateSettings({ reminderHour: 20 });
    phone.advanceTo('2027-01-07T20:00');
    expect(listDeliveredIds()).toEqual([JANUARY_ID, 'reminder:2027-01-08:new']);
  });

  test('flying west does not announce it again', async () => {
    setTimeZone('America/Los_Angeles');
    await phone.launch();
    phone.advanceTo('2027-01-08T12:00');
    expect(listDeliveredIds()).toEqual([JANUARY_ID]);
  });
});

describe('while the reminder is running late', () => {
  beforeEach(async () => {
    await phone.launch();
    setLocalTime('2027-01-07T09:01');
    await phone.launch();
  });

  test("it stays pending beside next month's", () => {
    expect(listPendingIds().slice(0, 2)).toEqual([JANUARY_ID, FEBRUARY_ID]);
  });

  test('it is cancelled after midnight', async () => {
    setLocalTime('2027-01-08T00:00');
    await phone.sync.requestSync();
    expect(listPendingIds()).not.toContain(JANUARY_ID);
  });

  test('it is cancelled with its bell', async () => {
    await phone.updateExpense('netflix', { reminderOn: false });
    expect(listPendingIds()).toEqual([]);
  });
});

describe('when scheduling fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(phone.scheduler, 'schedule')
      .mockRejectedValueOnce(new Error('Netflix · ₩13,500'));
    await phone.launch();
  });

  test('the log has no name or amount', () => {
    expect(console.warn.mock.calls).toEqual([['Reminder sync failed: Error']]);
  });

  test('the next sync retries', async () => {
    expect(listPendingIds()).not.toContain(JANUARY_ID);
    await phone.sync.requestSync();
    expect(listPendingIds()).toContain(JANUARY_ID);
  });
});

describe('before permission was requested', () => {
  beforeEach(async () => {
    phone.scheduler.permission = 'undetermined';
    await phone.launch();
  });

  test('launching does not prompt', () => {
    expect(phone.scheduler.permissionRequestCount).toBe(0);
  });

  test('a first refusal on Android counts as denied, also after a restart', async () => {
    phone.scheduler.permissionAfterRequest = 'undetermined';
    await phone.sync.requestSyncWithPrompt();
    await phone.launch();
    await phone.sync.requestSyncWithPrompt();
    expect(phone.sync.state.getState().permission).toBe('denied');
    expect(phone.scheduler.permissionRequestCount).toBe(1);
  });
});
