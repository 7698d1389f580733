import { useSystemNotifications } from '../screens/notifications/useSystemNotifications';

import { useLanguageSync } from './useLanguageSync';

/** What runs behind, or is drawn above, every signed-in screen. */
export function RoleLayers() {
  useLanguageSync();
  useSystemNotifications();
  return null;
}
