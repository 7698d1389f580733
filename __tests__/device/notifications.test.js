import './mocks';

import { Platform } from 'react-native';

import { createNotifications } from '../../src/device/notifications';

import * as ExpoNotifications from './mocks/notifications';

const WITH_FIREBASE = { hasFirebase: { android: true } };
const notifications = createNotifications(WITH_FIREBASE);
const getLastRequest = () => ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0];

it('creates the channels before it asks for permission', async () => {
  await notifications.requestPermission({ default: 'Updates', alarm: 'Alarms' });

  const { setNotificationChannelAsync, requestPermissionsAsync } = ExpoNotifications;
  expect(setNotificationChannelAsync.mock.invocationCallOrder[1]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('needs Firebase for a device token only on Android', async () => {
  const { getDeviceToken } = createNotifications({ hasFirebase: { android: false } });

  expect(await getDeviceToken()).toBe(Platform.select({ ios: 'apns-token', android: null }));
});

it('rejects a token request while the push service is unreachable', async () => {
  const error = new Error('SERVICE_NOT_AVAILABLE');
  ExpoNotifications.getDevicePushTokenAsync.mockRejectedValueOnce(error);

  await expect(notifications.getDeviceToken()).rejects.toBe(error);
});

it('shows an alarm at once, on its own channel and with the alarm sound', async () => {
  await notifications.show({ title: 'Alarm', body: 'Amara Okafor', channel: 'alarm' });

  expect(getLastRequest().trigger).toEqual({ channelId: 'alarm' });
  expect(getLastRequest().content.sound).toBe('alarm.wav');
});

it('schedules a notification for a time', async () => {
  await notifications.schedule({ id: 'welfare', title: 'Check', body: '' }, 1_800_000_000_000);

  expect(getLastRequest()).toMatchObject({
    identifier: 'welfare',
    trigger: { type: 'date', date: 1_800_000_000_000 },
  });
});

it('reports the tap that launched the app only once', () => {
  const listener = jest.fn();
  ExpoNotifications.simulateTap({ shift_id: 'shift' });

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[{ shift_id: 'shift' }]]);
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToTaps(listener);

  ExpoNotifications.simulateTap({ alert_id: 'alert' });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith({ alert_id: 'alert' });
});

it('reads the data of a remote push on iOS from its trigger', () => {
  const listener = jest.fn();
  const payload = { aps: {}, body: 'Amara Okafor', alert_id: 'alert' };
  ExpoNotifications.simulateTap(null, { type: 'push', payload });

  notifications.subscribeToTaps(listener)();

  expect(listener).toHaveBeenCalledWith(payload);
});

it.each([
  { name: 'a server notification once', data: { id: 'id' }, expectedResults: [true, false] },
  { name: 'a reminder each time', data: { shift_id: 'id' }, expectedResults: [true, true] },
])('shows $name while the app is open', async ({ data, expectedResults }) => {
  createNotifications(WITH_FIREBASE);
  const { handleNotification } = ExpoNotifications.setNotificationHandler.mock.lastCall[0];
  const notification = { request: { content: { data } } };

  const results = [await handleNotification(notification), await handleNotification(notification)];

  expect(results.map((result) => result.shouldShowBanner)).toEqual(expectedResults);
});
