import { PLANNER_ROLES } from '../../lib/roles';

import { ShiftFormScreen } from './form/ShiftFormScreen';
import { ScheduleScreen } from './ScheduleScreen';

export const scheduleScreens = {
  Schedule: { component: ScheduleScreen, roles: PLANNER_ROLES },
  ShiftForm: { component: ShiftFormScreen, roles: PLANNER_ROLES },
};
