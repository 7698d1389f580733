import { STAFF_ROLES } from '../../lib/roles';

import { ChatScreen } from './ChatScreen';
import { ConversationScreen } from './ConversationScreen';
import { MessageReportsScreen } from './MessageReportsScreen';
import { useUnreadMessageCount } from './useConversations';

export const chatScreens = {
  Chat: { component: ChatScreen, roles: STAFF_ROLES, useBadgeCount: useUnreadMessageCount },
  Conversation: { component: ConversationScreen, roles: STAFF_ROLES },
  MessageReports: { component: MessageReportsScreen, roles: ['admin'] },
};
