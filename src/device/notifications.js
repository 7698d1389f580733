import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getPermissionStatus } from './permissions';

const ALARM_SOUND_FILE_NAME = 'alarm.wav';

/** Android 13 shows the permission prompt only once a channel exists. iOS ignores these calls. */
async function createChannels(channelNames) {
  await Notifications.setNotificationChannelAsync('default', {
    name: channelNames.default,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('alarm', {
    name: channelNames.alarm,
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 700, 300, 700, 300, 700],
  });
}

async function requestPermission(channelNames) {
  await createChannels(channelNames);
  return getPermissionStatus(await Notifications.requestPermissionsAsync());
}

/** Rejects while the push service is unreachable, so that the caller can retry. */
async function getDeviceToken(hasFirebase) {
  // Android has no token without Firebase. Notifications over the socket need none.
  if (Platform.OS === 'android' && !hasFirebase.android) return null;
  return (await Notifications.getDevicePushTokenAsync()).data;
}

async function submit({ id, title, body, data, channel = 'default' }, trigger) {
  const isAlarm = channel === 'alarm';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: data ?? {},
      sound: isAlarm ? ALARM_SOUND_FILE_NAME : true,
      interruptionLevel: isAlarm ? 'timeSensitive' : 'active',
    },
    trigger: { ...trigger, channelId: channel },
  });
}

async function cancel(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function clearAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** On iOS, `content.data` of a remote push is only its `body` key, which here is the text. */
function getData({ request: { content, trigger } }) {
  return trigger?.payload ?? content.data ?? {};
}

function subscribeToTaps(listener) {
  function reportTap(response) {
    // Otherwise the next subscriber would take this tap for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    listener(getData(response.notification));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

/** With a push relay, an open app receives each notification twice: by socket and by push. */
function createForegroundHandler() {
  const shownIds = new Set();
  return async function handleNotification(notification) {
    const { id } = getData(notification);
    const isNew = !shownIds.has(id);
    if (id) shownIds.add(id);
    return {
      shouldShowBanner: isNew,
      shouldShowList: isNew,
      shouldPlaySound: isNew,
      shouldSetBadge: false,
    };
  };
}

/** @param {{ hasFirebase: { ios: boolean, android: boolean } }} options */
export function createNotifications({ hasFirebase }) {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({ handleNotification: createForegroundHandler() });

  return {
    getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission,
    getDeviceToken: () => getDeviceToken(hasFirebase),
    show: (notification) => submit(notification),
    schedule: (notification, time) =>
      submit(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time }),
    cancel,
    clearAll,
    subscribeToTaps,
  };
}

export function createPushGateway(apiClient) {
  return {
    async register(token) {
      await apiClient.put('/me/push-token', { token });
    },
  };
}
