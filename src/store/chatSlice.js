import { createSlice, original } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { endpointsApi } from '../api/generated/endpoints';
import { mergeMessages } from '../lib/chatMessages';

function addMessages(state, conversationId, messages) {
  state[conversationId] = mergeMessages(original(state)[conversationId] ?? [], messages);
}

/**
 * Messages by conversation id. Events and history pages are merged here, because a response that
 * replaced a cache entry could drop a message that arrived while the request was running.
 */
export const chatSlice = createSlice({
  name: 'chat',
  initialState: {},
  reducers: {
    receiveMessage(state, { payload: message }) {
      addMessages(state, message.conversation_id, [message]);
    },
    replaceMessage(state, { payload: message }) {
      const isStored = state[message.conversation_id]?.some(({ id }) => id === message.id);
      if (isStored) addMessages(state, message.conversation_id, [message]);
    },
  },
  extraReducers(builder) {
    builder.addCase(baseApi.util.resetApiState, () => ({}));
    builder.addMatcher(endpointsApi.endpoints.listMessages.matchFulfilled, (state, action) => {
      addMessages(state, action.meta.arg.originalArgs.conversationId, action.payload.items);
    });
  },
});

export const { receiveMessage, replaceMessage } = chatSlice.actions;
