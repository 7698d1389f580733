import { useGetReviewCountsQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns 0 unless the user is an admin, because no other role can clear the queue. */
export function useReviewCount() {
  const isAdmin = useCurrentUser().role === 'admin';
  const { data } = useGetReviewCountsQuery(undefined, { skip: !isAdmin });
  return data ? data.entry_count + data.correction_count + data.rejected_item_count : 0;
}
