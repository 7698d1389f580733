import { PLANNER_ROLES, STAFF_ROLES } from '../../lib/roles';

import { AvailabilityScreen } from './availability/AvailabilityScreen';
import { FillOpenShiftsScreen } from './fill/FillOpenShiftsScreen';
import { LicencesScreen } from './licences/LicencesScreen';
import { FindReplacementScreen } from './replacement/FindReplacementScreen';
import { ShiftRequestsScreen } from './requests/ShiftRequestsScreen';

export const staffingScreens = {
  Availability: { component: AvailabilityScreen, roles: STAFF_ROLES },
  Licences: { component: LicencesScreen, roles: STAFF_ROLES },
  ShiftRequests: { component: ShiftRequestsScreen, roles: STAFF_ROLES },
  FindReplacement: { component: FindReplacementScreen, roles: PLANNER_ROLES },
  FillOpenShifts: { component: FillOpenShiftsScreen, roles: PLANNER_ROLES },
};
