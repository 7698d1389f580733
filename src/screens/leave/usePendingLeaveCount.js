import { useGetPendingLeaveCountQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { isPlannerRole } from '../../lib/roles';

/** Returns 0 for a role that does not decide leave. */
export function usePendingLeaveCount() {
  const isPlanner = isPlannerRole(useCurrentUser().role);
  return useGetPendingLeaveCountQuery(undefined, { skip: !isPlanner }).data?.count ?? 0;
}
