import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { addCleanup } from './cleanup';
import { API_URL } from './server';

/** Acts as `sender` in a one-to-one conversation with `peer`, on a socket outside the app. */
export async function openDirectChat(sender, peer) {
  const conversation = await sender.api.post('/conversations', { user_id: peer.id });
  const auth = { token: sender.tokens.access_token };
  const socket = io(API_URL, { auth, transports: ['websocket'], forceNew: true });
  addCleanup(() => socket.disconnect());
  const reference = { conversation_id: conversation.id };

  return {
    conversationId: conversation.id,
    async send(text) {
      const message = { ...reference, id: randomUUID(), text };
      return (await socket.emitWithAck('message:send', message)).id;
    },
    type: () => socket.emitWithAck('typing', reference),
    read: (messageId) => socket.emitWithAck('message:ack', { message_id: messageId }),
    /** Oldest first. */
    async listMessages() {
      const { items } = await sender.api.get(`/conversations/${conversation.id}/messages`);
      return items.reverse();
    },
  };
}
