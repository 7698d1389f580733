import { useMarkNotificationsReadMutation } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { getNotificationRoute } from '../../lib/notificationRoutes';

/** Returns `openNotification(payload)`, which opens the subject and marks the notification read. */
export function useOpenNotification() {
  const { role } = useCurrentUser();
  const openRoute = useOpenRoute();
  const [markRead] = useMarkNotificationsReadMutation();

  return function openNotification(payload) {
    // A reminder that the phone scheduled itself has no row on the server.
    if (payload.id) markRead({ body: { ids: [payload.id] } });
    openRoute(...getNotificationRoute(role, payload));
  };
}
