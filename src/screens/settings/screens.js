import { STAFF_ROLES } from '../../lib/roles';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { MoreScreen } from './MoreScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { useMoreBadgeCount } from './useMoreBadges';

const ALL_ROLES = [...STAFF_ROLES, 'client'];

export const settingsScreens = {
  More: { component: MoreScreen, roles: STAFF_ROLES, useBadgeCount: useMoreBadgeCount },
  Settings: { component: SettingsScreen, roles: ALL_ROLES },
  Privacy: { component: PrivacyScreen, roles: ALL_ROLES },
  DeleteAccount: { component: DeleteAccountScreen, roles: ALL_ROLES },
};
