import { useGetPendingLeaveCountQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns 0 for a role that does not decide leave. */
export function usePendingLeaveCount() {
  const isPlanner = ['admin', 'supervisor'].includes(useCurrentUser().role);
  return useGetPendingLeaveCountQuery(undefined, { skip: !isPlanner }).data?.count ?? 0;
}
