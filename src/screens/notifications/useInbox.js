import { useTranslation } from 'react-i18next';

import {
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} from '../../api/generated/endpoints';
import { useRunAction } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';

import { useOpenNotification } from './useOpenNotification';

export function useInbox() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const query = usePagedQuery('listNotifications');
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unread_count ?? 0;
  const [markRead] = useMarkNotificationsReadMutation();
  const openNotification = useOpenNotification();

  return {
    query,
    unreadCount,
    open: ({ id, category, type, subject }) => openNotification({ id, category, type, ...subject }),
    markAllRead: () =>
      runAction(() => markRead({ body: {} }).unwrap(), {
        successMessage: t('notifications.allRead'),
      }),
  };
}
