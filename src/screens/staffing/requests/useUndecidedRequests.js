import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { needsAnswer } from '../../../lib/staffing';

export function useUndecidedRequests() {
  const skip = useCurrentUser().role === 'client';
  return usePagedQuery('listShiftRequests', { isUndecided: true }, { loadAll: true, skip });
}

export function useUnansweredRequestCount() {
  const user = useCurrentUser();
  return useUndecidedRequests().items.filter((request) => needsAnswer(request, user)).length;
}
