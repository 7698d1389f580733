import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';

import {
  useGetConversationQuery,
  useOpenConversationMutation,
} from '../../api/generated/endpoints';

import { useConversations } from './useConversations';

/** Resolves the route's `userId` to a `conversationId`, which it puts into the route's params. */
function useDirectConversation(userId, listedId) {
  const navigation = useNavigation();
  const [openConversation, { data, error }] = useOpenConversationMutation();
  const conversationId = listedId ?? (data?.peer.id === userId ? data?.id : undefined);
  const open = useCallback(
    () => openConversation({ body: { user_id: userId } }),
    [openConversation, userId],
  );

  useEffect(() => {
    if (!userId) return;
    if (conversationId) navigation.replaceParams({ conversationId });
    else open();
  }, [userId, conversationId, navigation, open]);

  return { data: undefined, error, refetch: open };
}

/** The route's conversation as a query result. One that is in the stored list needs no request. */
export function useConversation({ conversationId, userId }) {
  const listed = useConversations().items.find(({ id, peer }) =>
    userId ? peer?.id === userId : id === conversationId,
  );
  const directQuery = useDirectConversation(userId, listed?.id);
  const query = useGetConversationQuery(conversationId && !listed ? { conversationId } : skipToken);

  if (listed) return { data: listed };
  if (userId) return directQuery;
  return { data: query.currentData, error: query.error, refetch: query.refetch };
}
