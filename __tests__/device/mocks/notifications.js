// Follows expo-notifications' scheduleNotificationAsync.ts and NotificationsEmitter.ts.
import { GRANTED_RESPONSE } from './permissions';

const responseListeners = new Set();
let lastResponse = null;

export const AndroidImportance = { HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn(async () => GRANTED_RESPONSE);
export const requestPermissionsAsync = jest.fn(async () => GRANTED_RESPONSE);
export const getDevicePushTokenAsync = jest.fn(async () => ({ type: 'ios', data: 'apns-token' }));
export const cancelScheduledNotificationAsync = jest.fn(async () => {});
export const cancelAllScheduledNotificationsAsync = jest.fn(async () => {});
export const dismissNotificationAsync = jest.fn(async () => {});
export const dismissAllNotificationsAsync = jest.fn(async () => {});

export const scheduleNotificationAsync = jest.fn(async ({ identifier, trigger }) => {
  const isValidTrigger = trigger === null || 'type' in trigger || 'channelId' in trigger;
  if (!isValidTrigger) throw new TypeError('The trigger needs a `type` or `channelId` entry');
  return identifier ?? 'generated-identifier';
});

export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export function simulateTap(data, trigger = null) {
  const response = { notification: { request: { content: { data }, trigger } } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}
