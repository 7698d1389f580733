import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetUnreadNotificationCountQuery } from '../../api/generated/endpoints';
import { IconButton } from '../../components';

/** Opens the inbox. It belongs in the `actions` of each role's first tab. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useGetUnreadNotificationCountQuery().data?.unread_count ?? 0;

  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notifications.bellWithUnread', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
