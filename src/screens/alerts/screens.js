import { PLANNER_ROLES } from '../../lib/roles';

import { AlarmStatusScreen } from './alarm/AlarmStatusScreen';
import { AlertDetailScreen } from './AlertDetailScreen';

export const alertsScreens = {
  AlarmStatus: { component: AlarmStatusScreen, roles: ['guard'] },
  AlertDetail: { component: AlertDetailScreen, roles: PLANNER_ROLES },
};
