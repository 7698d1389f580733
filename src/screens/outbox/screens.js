import { PendingItemsScreen } from './PendingItemsScreen';

export const outboxScreens = {
  PendingItems: { component: PendingItemsScreen, roles: ['admin', 'supervisor', 'guard'] },
};
