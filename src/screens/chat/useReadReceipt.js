import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useConnection } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useSocketEmit } from '../../hooks/useSocket';

/** Tells the server that the user has read up to `messageId`, once it is really on the screen. */
export function useReadReceipt(conversationId, messageId) {
  const { notifications, crashReporter } = useServices();
  const { isLive } = useConnection();
  const isFocused = useIsFocused();
  const emit = useSocketEmit();

  useEffect(() => {
    if (!messageId || !isFocused || !isLive) return undefined;
    function acknowledgeMessage() {
      if (AppState.currentState === 'background') return;
      emit('message:ack', { message_id: messageId });
      notifications.cancel(conversationId).catch(crashReporter.recordError);
    }
    acknowledgeMessage();
    const subscription = AppState.addEventListener('change', acknowledgeMessage);
    return () => subscription.remove();
  }, [conversationId, messageId, isFocused, isLive, emit, notifications, crashReporter]);
}
