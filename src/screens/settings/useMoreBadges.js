import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOutbox } from '../../hooks/useOutbox';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePendingLeaveCount } from '../leave/usePendingLeaveCount';
import { useUnansweredRequestCount } from '../staffing/requests/useUndecidedRequests';
import { useReviewCount } from '../timesheets/useReviewCount';

/** Returns the number of items that wait behind each link of More, by route name. */
export function useMoreBadges() {
  const isAdmin = useCurrentUser().role === 'admin';
  const { rejectedCount } = useOutbox();
  const deletionRequests = usePagedQuery('listDeletionRequests', {}, { skip: !isAdmin });
  const messageReports = usePagedQuery('listMessageReports', { isOpen: true }, { skip: !isAdmin });
  const pendingLeaveCount = usePendingLeaveCount();
  const reviewCount = useReviewCount();
  const shiftRequestCount = useUnansweredRequestCount();
  return {
    ShiftRequests: shiftRequestCount,
    LeaveApprovals: pendingLeaveCount,
    ReviewQueue: reviewCount,
    MessageReports: messageReports.items.length,
    PendingItems: rejectedCount,
    DeletionRequests: deletionRequests.items.length,
  };
}

export function useMoreBadgeCount() {
  return Object.values(useMoreBadges()).reduce((sum, count) => sum + count, 0);
}
