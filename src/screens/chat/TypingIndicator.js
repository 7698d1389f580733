import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { useConnection } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useSocketEmit, useSocketEvent } from '../../hooks/useSocket';
import { useStyles } from '../../theme';

const TYPING_TIMEOUT_MS = 5000;

/** The other members who are typing, longest silent first. */
function useTypists(conversationId) {
  const { clock } = useServices();
  const { isLive } = useConnection();
  const emit = useSocketEmit();
  const [typists, setTypists] = useState([]);
  const omitUser = (list, userId) => list.filter((typist) => typist.user_id !== userId);

  useEffect(() => {
    if (isLive) emit('join', { conversation_ids: [conversationId] });
  }, [isLive, emit, conversationId]);

  useSocketEvent('typing', (event) => {
    if (event.conversation_id !== conversationId) return;
    const typist = { ...event, expiresAt: clock.getTime() + TYPING_TIMEOUT_MS };
    setTypists((list) => [...omitUser(list, event.user_id), typist]);
  });
  useSocketEvent('message:new', (message) => {
    setTypists((list) => omitUser(list, message.sender_id));
  });

  const [nextToExpire] = typists;
  useEffect(() => {
    if (!nextToExpire) return undefined;
    const delayMs = nextToExpire.expiresAt - clock.getTime();
    const timer = setTimeout(() => setTypists((list) => list.slice(1)), delayMs);
    return () => clearTimeout(timer);
  }, [nextToExpire, clock]);

  return typists;
}

export function TypingIndicator({ conversationId }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const typists = useTypists(conversationId);
  return (
    <Text variant="caption" color="muted" numberOfLines={1} style={styles.text}>
      {typists.length > 0 &&
        t('chat.typing', { count: typists.length, name: typists[0].full_name })}
    </Text>
  );
}

const createStyles = ({ spacing, typography }) => ({
  // The height is reserved, so that the messages do not jump.
  text: {
    flexShrink: 0,
    minHeight: typography.caption.lineHeight,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
});
