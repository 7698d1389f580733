import { PLANNER_ROLES } from '../../lib/roles';

import { CoverageScreen } from './coverage/CoverageScreen';
import { SiteCoverageScreen } from './coverage/SiteCoverageScreen';
import { ReportsScreen } from './reports/ReportsScreen';

const PORTAL_ROLES = [...PLANNER_ROLES, 'client'];

export const portalScreens = {
  Coverage: { component: CoverageScreen, roles: PORTAL_ROLES },
  SiteCoverage: { component: SiteCoverageScreen, roles: PORTAL_ROLES },
  Reports: { component: ReportsScreen, roles: PORTAL_ROLES },
};
