import { PLANNER_ROLES } from '../../lib/roles';

import { LeaveApprovalsScreen } from './LeaveApprovalsScreen';
import { LeaveFormScreen } from './LeaveFormScreen';
import { LeaveScreen } from './LeaveScreen';

export const leaveScreens = {
  Leave: { component: LeaveScreen, roles: ['guard'] },
  LeaveForm: { component: LeaveFormScreen, roles: ['guard'], presentation: 'modal' },
  LeaveApprovals: { component: LeaveApprovalsScreen, roles: PLANNER_ROLES },
};
