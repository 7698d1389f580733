import { useCurrentUser } from '../../../hooks/useCurrentUser';

import { GuardIncidents } from './GuardIncidents';
import { PlannerIncidents } from './PlannerIncidents';

export function IncidentsScreen() {
  const { role } = useCurrentUser();
  return role === 'guard' ? <GuardIncidents /> : <PlannerIncidents />;
}
