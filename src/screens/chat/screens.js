import { ChatScreen } from './ChatScreen';
import { ConversationScreen } from './ConversationScreen';
import { MessageReportsScreen } from './MessageReportsScreen';
import { useUnreadMessageCount } from './useConversations';

const roles = ['admin', 'supervisor', 'guard'];

export const chatScreens = {
  Chat: { component: ChatScreen, roles, useBadgeCount: useUnreadMessageCount },
  Conversation: { component: ConversationScreen, roles },
  MessageReports: { component: MessageReportsScreen, roles: ['admin'] },
};
