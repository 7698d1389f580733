import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useLazyListMessagesQuery, useListMessagesQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { useOutbox } from '../../hooks/useOutbox';
import { buildMessageRows, findMessageBeforeGap } from '../../lib/chatMessages';
import { toLocalDate } from '../../lib/time';
import { CHAT_MESSAGE_TYPE } from '../../outbox/items';

const NO_MESSAGES = [];
const GAP_PAGE_SIZE = 500;

/** The conversation's stored and queued messages. The chat slice merges each response below. */
export function useMessages(conversation) {
  const { id: conversationId, others_read_sequence: othersReadSequence } = conversation;
  const { id: userId } = useCurrentUser();
  const { timeZone } = useFormat();
  const { items } = useOutbox();
  const messages = useSelector((state) => state.chat[conversationId] ?? NO_MESSAGES);

  const latestQuery = useListMessagesQuery({ conversationId });
  const after = findMessageBeforeGap(messages)?.id;
  useListMessagesQuery(after ? { conversationId, after, limit: GAP_PAGE_SIZE } : skipToken);
  const [fetchMessages, { isFetching: isLoadingOlder }] = useLazyListMessagesQuery();

  const rows = useMemo(() => {
    const queuedItems = items.filter(
      ({ type, payload }) =>
        type === CHAT_MESSAGE_TYPE && payload.conversation_id === conversationId,
    );
    const getDate = (instant) => toLocalDate(instant, timeZone);
    return buildMessageRows({ messages, queuedItems, userId, othersReadSequence, getDate });
  }, [messages, items, conversationId, userId, othersReadSequence, timeZone]);

  const hasContent = rows.length > 0 || !conversation.last_message;
  return {
    query: {
      data: hasContent ? rows : undefined,
      error: latestQuery.error,
      refetch: latestQuery.refetch,
    },
    lastReceivedId: rows.findLast((row) => row.state === 'received')?.id,
    isLoadingOlder,
    loadOlder() {
      const [oldest] = messages;
      if (oldest?.sequence > 1 && !isLoadingOlder) {
        fetchMessages({ conversationId, before: oldest.id });
      }
    },
  };
}
