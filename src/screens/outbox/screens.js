import { STAFF_ROLES } from '../../lib/roles';

import { PendingItemsScreen } from './PendingItemsScreen';

export const outboxScreens = {
  PendingItems: { component: PendingItemsScreen, roles: STAFF_ROLES },
};
