// The enums are the library's own; only its native calls are replaced.
export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

const createSubscription = () => ({ remove: jest.fn() });

export const addNotificationReceivedListener = jest.fn(createSubscription);
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const getLastNotificationResponse = jest.fn(() => null);
export const getNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn(async () => ({
  status: 'granted',
  granted: true,
}));
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn(async ({ identifier }) => identifier);
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
