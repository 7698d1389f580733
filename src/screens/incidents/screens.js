import { STAFF_ROLES } from '../../lib/roles';

import { IncidentDetailScreen } from './detail/IncidentDetailScreen';
import { IncidentFormScreen } from './form/IncidentFormScreen';
import { IncidentsScreen } from './list/IncidentsScreen';

export const incidentsScreens = {
  Incidents: { component: IncidentsScreen, roles: STAFF_ROLES },
  IncidentForm: { component: IncidentFormScreen, roles: ['guard'], presentation: 'modal' },
  IncidentDetail: { component: IncidentDetailScreen, roles: [...STAFF_ROLES, 'client'] },
};
