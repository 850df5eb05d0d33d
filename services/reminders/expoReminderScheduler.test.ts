import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoReminderScheduler } from '@/services/reminders/expoReminderScheduler';

jest.mock('expo-notifications', () => require('@/test/fakes/expoNotifications'));

const IS_ANDROID = Platform.OS === 'android';
const FIRE_AT = new Date('2027-01-07T09:00').getTime();
const TARGET = { expenseId: 'netflix', paymentDate: '2027-01-08' };

let scheduler;
const scheduleReminder = (fireAt = FIRE_AT) =>
  scheduler.schedule('netflix', fireAt, 'Title', 'Body', {
    id: 'id',
    paymentDate: '2027-01-08',
  });
const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];
const buildResponse = (date) => ({
  notification: { date, request: { identifier: 'id', content: { data: TARGET } } },
});

beforeEach(() => {
  scheduler = createExpoReminderScheduler();
});

test('the capacity is below the platform limit', () => {
  expect(scheduler.capacity).toBe(IS_ANDROID ? 200 : 60);
});

test('schedules a typed date trigger on a named channel, with the payload', async () => {
  expect(await scheduleReminder()).toBe('id');
  expect(getLastRequest()).toEqual({
    identifier: 'id',
    content: {
      title: 'Title',
      body: 'Body',
      sound: true,
      data: { ...TARGET, fireAt: FIRE_AT, vibrates: true },
    },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' },
  });
});

test('without vibration it uses the other channel, and no sound on iOS', async () => {
  await scheduler.configure({ vibrates: false, channelName: 'Quiet' });
  await scheduleReminder();
  expect(getLastRequest()).toMatchObject({
    content: { sound: IS_ANDROID },
    trigger: { channelId: 'reminders-no-vibration' },
  });
});

test('creates the channel on Android only', async () => {
  await scheduler.configure({ vibrates: false, channelName: 'Quiet' });
  const channel = {
    name: 'Quiet',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: false,
  };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    IS_ANDROID ? [['reminders-no-vibration', channel]] : []
  );
});

test('shows notifications in the foreground', async () => {
  await scheduler.configure({ vibrates: false, channelName: 'Quiet' });
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: IS_ANDROID,
    shouldSetBadge: false,
  });
});

test('skips a fire time that has passed', async () => {
  expect(await scheduleReminder(Date.now())).toBeNull();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  expect(await scheduleReminder()).toBeNull();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('reads %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await scheduler.getPermission()).toBe(expected);
});

if (IS_ANDROID) {
  test('reads a blocked channel as denied', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await scheduler.getPermission()).toBe('denied');
  });
}

test('reads the fire time of a pending notification from its payload', async () => {
  await scheduleReminder();
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { ...getLastRequest(), trigger: { type: 'timeInterval', seconds: 3600 } },
  ]);
  expect(await scheduler.listPending()).toEqual([
    {
      ...TARGET,
      id: 'id',
      title: 'Title',
      body: 'Body',
      fireAt: FIRE_AT,
      vibrates: true,
    },
  ]);
});

describe('after a cold-start tap', () => {
  const listener = jest.fn();
  const emitResponse = (response) =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(1));
    scheduler.addTapListener(listener);
  });

  test('the tap is reported once although it also arrives as an event', () => {
    emitResponse(buildResponse(1));
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('the stored response is cleared', () => {
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a later notification with the same identifier is reported', () => {
    emitResponse(buildResponse(2));
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
