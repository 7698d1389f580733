import { STAFF_ROLES } from '../../lib/roles';

import { InboxScreen } from './InboxScreen';
import { NotificationPreferencesScreen } from './NotificationPreferencesScreen';

const roles = [...STAFF_ROLES, 'client'];

export const notificationsScreens = {
  Inbox: { component: InboxScreen, roles },
  NotificationPreferences: { component: NotificationPreferencesScreen, roles },
};
