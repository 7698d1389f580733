import { InboxScreen } from './InboxScreen';
import { NotificationPreferencesScreen } from './NotificationPreferencesScreen';

const roles = ['admin', 'supervisor', 'guard', 'client'];

export const notificationsScreens = {
  Inbox: { component: InboxScreen, roles },
  NotificationPreferences: { component: NotificationPreferencesScreen, roles },
};
