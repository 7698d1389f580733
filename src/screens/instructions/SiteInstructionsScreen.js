import { useCurrentUser } from '../../hooks/useCurrentUser';

import { GuardInstructions } from './GuardInstructions';
import { PlannerInstructions } from './PlannerInstructions';

export function SiteInstructionsScreen({ route }) {
  const { role } = useCurrentUser();
  const Instructions = role === 'guard' ? GuardInstructions : PlannerInstructions;
  return <Instructions siteId={route.params.siteId} />;
}
