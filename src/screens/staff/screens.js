import { PLANNER_ROLES } from '../../lib/roles';

import { DeletionRequestsScreen } from './DeletionRequestsScreen';
import { StaffDetailScreen } from './StaffDetailScreen';
import { StaffInviteScreen } from './StaffInviteScreen';
import { StaffScreen } from './StaffScreen';

export const staffScreens = {
  Staff: { component: StaffScreen, roles: PLANNER_ROLES },
  StaffDetail: { component: StaffDetailScreen, roles: PLANNER_ROLES },
  StaffInvite: { component: StaffInviteScreen, roles: PLANNER_ROLES, presentation: 'modal' },
  DeletionRequests: { component: DeletionRequestsScreen, roles: ['admin'] },
};
