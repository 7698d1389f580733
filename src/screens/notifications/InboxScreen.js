import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  ListItem,
  Pill,
  QueryState,
  Screen,
  Stack,
  Text,
  VirtualList,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { APPEARANCE_BY_CATEGORY } from './categories';
import { PermissionBanner } from './PermissionBanner';
import { useInbox } from './useInbox';

function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  return (
    <ListItem
      {...APPEARANCE_BY_CATEGORY[notification.category]}
      title={notification.title}
      subtitle={notification.body}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="caption" color="muted">
            {formatTime(notification.created_at)}
          </Text>
          {!notification.read_at && <Pill tone="primary" label={t('notifications.new')} />}
        </Stack>
      }
      onPress={onPress}
    />
  );
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { query, unreadCount, open, markAllRead } = useInbox();

  return (
    <Screen
      title={t('notifications.title')}
      eyebrow={unreadCount > 0 ? t('notifications.unread', { count: unreadCount }) : undefined}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton
              variant="plain"
              icon="checkmark-done-outline"
              label={t('notifications.markAllRead')}
              onPress={markAllRead}
            />
          )}
          <IconButton
            variant="plain"
            icon="options-outline"
            label={t('notifications.preferences.title')}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
        </>
      }
    >
      <PermissionBanner />
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            items={items}
            getSectionTitle={(notification) => formatRelativeDate(notification.created_at)}
            renderItem={(notification) => (
              <NotificationRow notification={notification} onPress={() => open(notification)} />
            )}
            empty={
              <EmptyState
                icon="notifications-outline"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
          />
        )}
      </QueryState>
    </Screen>
  );
}
