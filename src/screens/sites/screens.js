import { PLANNER_ROLES } from '../../lib/roles';

import { CheckpointDetailScreen } from './checkpoint/CheckpointDetailScreen';
import { CheckpointFormScreen } from './checkpoint/CheckpointFormScreen';
import { ClientDetailScreen } from './client/ClientDetailScreen';
import { ClientsScreen } from './client/ClientsScreen';
import { RouteFormScreen } from './route/RouteFormScreen';
import { SiteDetailScreen } from './site/SiteDetailScreen';
import { SiteFormScreen } from './site/SiteFormScreen';

export const sitesScreens = {
  Clients: { component: ClientsScreen, roles: PLANNER_ROLES },
  ClientDetail: { component: ClientDetailScreen, roles: PLANNER_ROLES },
  SiteDetail: { component: SiteDetailScreen, roles: PLANNER_ROLES },
  SiteForm: { component: SiteFormScreen, roles: PLANNER_ROLES },
  CheckpointDetail: { component: CheckpointDetailScreen, roles: PLANNER_ROLES },
  CheckpointForm: { component: CheckpointFormScreen, roles: PLANNER_ROLES },
  RouteForm: { component: RouteFormScreen, roles: PLANNER_ROLES },
};
