import { useRoute } from '@react-navigation/native';

import { useCurrentUser } from '../../hooks/useCurrentUser';

/** A planner names the guard in the route's `userId`. A guard sees their own data. */
export function useGuardId() {
  const currentUserId = useCurrentUser().id;
  const userId = useRoute().params?.userId ?? currentUserId;
  return { userId, isOwn: userId === currentUserId };
}
