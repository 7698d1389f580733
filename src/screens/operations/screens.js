import { PLANNER_ROLES } from '../../lib/roles';
import { useOpenAlertCount } from '../alerts/useOpenAlertCount';

import { LiveMapScreen } from './LiveMapScreen';
import { LiveOpsScreen } from './LiveOpsScreen';
import { TourDetailScreen } from './TourDetailScreen';
import { TourHistoryScreen } from './TourHistoryScreen';

export const operationsScreens = {
  LiveOps: { component: LiveOpsScreen, roles: PLANNER_ROLES, useBadgeCount: useOpenAlertCount },
  LiveMap: { component: LiveMapScreen, roles: PLANNER_ROLES },
  TourHistory: { component: TourHistoryScreen, roles: PLANNER_ROLES },
  TourDetail: { component: TourDetailScreen, roles: PLANNER_ROLES },
};
