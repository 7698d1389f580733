import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOutbox } from '../../hooks/useOutbox';
import { usePagedQuery } from '../../hooks/usePagedQuery';

/** Returns the number of items that wait behind each link of More, by route name. */
export function useMoreBadges() {
  const isAdmin = useCurrentUser().role === 'admin';
  const { rejectedCount } = useOutbox();
  const deletionRequests = usePagedQuery('listDeletionRequests', {}, { skip: !isAdmin });
  return {
    PendingItems: rejectedCount,
    DeletionRequests: deletionRequests.items.length,
  };
}

export function useMoreBadgeCount() {
  return Object.values(useMoreBadges()).reduce((sum, count) => sum + count, 0);
}
