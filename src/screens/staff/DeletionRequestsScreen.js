import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, ListItem, QueryState, Screen, VirtualList } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../lib/text';

import { DeleteUserSheet } from './DeleteUserSheet';

export function DeletionRequestsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const query = usePagedQuery('listDeletionRequests');
  const [selectedUser, setSelectedUser] = useState(null);

  function renderRequest({ user, created_at: createdAt }) {
    return (
      <ListItem
        leading={<Avatar name={user.full_name} />}
        title={user.full_name}
        subtitle={joinDetails(
          t(`common.roles.${user.role}`),
          t('staff.deletion.requestedOn', { date: formatDate(createdAt) }),
        )}
        onPress={() => setSelectedUser(user)}
      />
    );
  }

  return (
    <Screen
      title={t('settings.links.DeletionRequests')}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
    >
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            items={items}
            renderItem={renderRequest}
            empty={
              <EmptyState
                icon="person-remove-outline"
                title={t('staff.deletion.emptyTitle')}
                message={t('staff.deletion.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
          />
        )}
      </QueryState>
      {selectedUser && (
        <DeleteUserSheet user={selectedUser} onClose={() => setSelectedUser(null)} />
      )}
    </Screen>
  );
}
