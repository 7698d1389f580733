import { useOpenAlertCount } from '../alerts/useOpenAlertCount';

import { LiveMapScreen } from './LiveMapScreen';
import { LiveOpsScreen } from './LiveOpsScreen';
import { TourDetailScreen } from './TourDetailScreen';
import { TourHistoryScreen } from './TourHistoryScreen';

const roles = ['admin', 'supervisor'];

export const operationsScreens = {
  LiveOps: { component: LiveOpsScreen, roles, useBadgeCount: useOpenAlertCount },
  LiveMap: { component: LiveMapScreen, roles },
  TourHistory: { component: TourHistoryScreen, roles },
  TourDetail: { component: TourDetailScreen, roles },
};
