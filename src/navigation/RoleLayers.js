import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSystemNotifications } from '../screens/notifications/useSystemNotifications';
import { OnDutyTasks } from '../screens/shifts/OnDutyTasks';

import { useLanguageSync } from './useLanguageSync';

/** What runs behind, or is drawn above, every signed-in screen. */
export function RoleLayers() {
  const { role } = useCurrentUser();
  useLanguageSync();
  useSystemNotifications();
  return role === 'guard' && <OnDutyTasks />;
}
