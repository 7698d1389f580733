import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useSocketEmit, useSocketEvent } from '../../hooks/useSocket';
import { createRetryWorker } from '../../lib/retryWorker';
import { navigationRef } from '../../navigation/navigationRef';

import { useOpenNotification } from './useOpenNotification';

function isConversationOnScreen(conversationId) {
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  return (
    AppState.currentState !== 'background' &&
    name === 'Conversation' &&
    params.conversationId === conversationId
  );
}

function useDeviceRegistration() {
  const { t } = useTranslation();
  const { services, client } = useRuntime();
  const defaultChannelName = t('notifications.channels.default');
  const alarmChannelName = t('notifications.channels.alarm');

  useEffect(() => {
    const { notifications, createPushGateway, crashReporter } = services;
    const registration = createRetryWorker(async () => {
      const token = await notifications.getDeviceToken();
      if (token) await createPushGateway(client).register(token);
    });
    notifications
      .requestPermission({ default: defaultChannelName, alarm: alarmChannelName })
      .then(registration.trigger, crashReporter.recordError);
    return registration.stop;
  }, [services, client, defaultChannelName, alarmChannelName]);
}

/** Registers the device, shows what arrives over the socket, and opens what the user taps. */
export function useSystemNotifications() {
  const { notifications, crashReporter } = useRuntime().services;
  const emit = useSocketEmit();
  const openNotification = useEffectEvent(useOpenNotification());
  useDeviceRegistration();

  async function showNotification(payload) {
    const { id, title, body, category, conversation_id: conversationId } = payload;
    if (conversationId && isConversationOnScreen(conversationId)) return;
    // Without a receipt, the server sends an important notification by e-mail.
    if ((await notifications.getPermission()) !== 'granted') return;
    const channel = category === 'alarms' ? 'alarm' : 'default';
    // A conversation's latest notification replaces its earlier ones.
    await notifications.show({ id: conversationId ?? id, title, body, channel, data: payload });
    emit('notification:received', { id });
  }

  useSocketEvent('notification:new', (payload) => {
    showNotification(payload).catch(crashReporter.recordError);
  });

  useEffect(
    () => notifications.subscribeToTaps((payload) => openNotification(payload)),
    [notifications],
  );
}
