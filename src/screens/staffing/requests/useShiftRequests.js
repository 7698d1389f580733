import { useState } from 'react';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { needsAnswer } from '../../../lib/staffing';

import { useUndecidedRequests } from './useUndecidedRequests';

export function useShiftRequests() {
  const user = useCurrentUser();
  const [segment, setSegment] = useState('open');
  const isOpen = segment === 'open';
  const undecidedQuery = useUndecidedRequests();
  const closedQuery = usePagedQuery('listShiftRequests', { isUndecided: false }, { skip: isOpen });

  const getGroup = (request) => (needsAnswer(request, user) ? 'toAnswer' : 'waiting');
  const listGroup = (group) =>
    undecidedQuery.items
      .filter((request) => getGroup(request) === group)
      .sort(
        (first, second) => Date.parse(first.shift.start_at) - Date.parse(second.shift.start_at),
      );

  return {
    segment,
    setSegment,
    isGuard: user.role === 'guard',
    query: isOpen ? undecidedQuery : closedQuery,
    requests: isOpen ? [...listGroup('toAnswer'), ...listGroup('waiting')] : closedQuery.items,
    getGroup: isOpen ? getGroup : null,
  };
}
