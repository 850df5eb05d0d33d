import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  NotificationTarget,
  PendingNotification,
  PermissionStatus,
  ReminderScheduler,
} from '@/services/reminders/reminderScheduler';

// iOS keeps 64 pending notifications, and Android throws above 500 alarms.
const IOS_CAPACITY = 60;
const ANDROID_CAPACITY = 200;

/** `fireAt` is in the payload because iOS reports a date trigger as an interval. */
type Payload = Omit<PendingNotification, 'id' | 'title' | 'body'>;

// The vibration of an Android channel is immutable, so each setting has its own channel.
function getChannelId(vibrates: boolean): string {
  return vibrates ? 'reminders' : 'reminders-no-vibration';
}

function toPendingNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): PendingNotification {
  const payload: Partial<Payload> = content.data ?? {};
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    expenseId: payload.expenseId ?? null,
    paymentDate: payload.paymentDate ?? null,
    fireAt: payload.fireAt ?? 0,
    vibrates: payload.vibrates ?? false,
  };
}

export function createExpoReminderScheduler(): ReminderScheduler {
  const isAndroid = Platform.OS === 'android';
  let vibrates = true;
  let lastTapKey: string | undefined;

  // iOS vibrates whenever it plays the sound. Android shows no banner without the sound.
  const shouldPlaySound = () => isAndroid || vibrates;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: shouldPlaySound(),
      shouldSetBadge: false,
    }),
  });

  async function isChannelBlocked(): Promise<boolean> {
    if (!isAndroid) return false;
    const channel = await Notifications.getNotificationChannelAsync(
      getChannelId(vibrates)
    );
    return channel?.importance === Notifications.AndroidImportance.NONE;
  }

  async function getPermission(): Promise<PermissionStatus> {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
    // Android 13 reports status `denied` before the first request, and `granted: true`
    // when the app holds the permission but its notifications are switched off.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  }

  function addTapListener(listener: (target: NotificationTarget) => void) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // A cold-start tap can arrive both as an event and as the last response.
      const tapKey = `${notification.request.identifier}:${notification.date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      const { expenseId, paymentDate } = toPendingNotification(notification.request);
      listener({ expenseId, paymentDate });
    }

    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    capacity: isAndroid ? ANDROID_CAPACITY : IOS_CAPACITY,
    getPermission,
    addTapListener,

    async configure(options) {
      vibrates = options.vibrates;
      if (!isAndroid) return;
      await Notifications.setNotificationChannelAsync(getChannelId(vibrates), {
        name: options.channelName,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: vibrates,
      });
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return (await getPermission()) === 'granted' ? 'granted' : 'denied';
    },

    async schedule(expenseId, fireAt, title, body, { id, paymentDate }) {
      if ((await getPermission()) !== 'granted') return null;
      // A past date rejects on iOS and is silently dropped on Android.
      if (fireAt <= Date.now()) return null;

      const data: Payload = { expenseId, paymentDate, fireAt, vibrates };
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: shouldPlaySound() },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: getChannelId(vibrates),
        },
      });
    },

    cancel: (notificationId) =>
      Notifications.cancelScheduledNotificationAsync(notificationId),

    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(toPendingNotification);
    },

    addDeliveryListener(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() =>
        listener()
      );
      return () => subscription.remove();
    },
  };
}
