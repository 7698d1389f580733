import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  NoResults,
  QueryState,
  Screen,
  SearchField,
  SegmentedControl,
  VirtualList,
} from '../../../components';

import { ClientCard } from './ClientCard';
import { ClientFormSheet } from './ClientFormSheet';
import { useClients } from './useClients';

function NoClients({ isSearching, isArchived }) {
  const { t } = useTranslation();
  if (isSearching) {
    return <NoResults />;
  }
  if (isArchived) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('sites.clients.noArchivedTitle')}
        message={t('sites.clients.noArchivedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="briefcase-outline"
      title={t('sites.clients.emptyTitle')}
      message={t('sites.clients.emptyMessage')}
    />
  );
}

export function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, clients, isArchived, setIsArchived, searchText, setSearchText } = useClients();
  const [isAdding, setIsAdding] = useState(false);
  const openClient = (client) => navigation.navigate('ClientDetail', { clientId: client.id });

  return (
    <Screen
      title={t('sites.clients.title')}
      isScrollable={false}
      isRefreshing={query.isRefreshing}
      toolbar={
        <>
          <SegmentedControl
            label={t('sites.clients.filter')}
            options={[
              { value: false, label: t('sites.clients.active') },
              { value: true, label: t('sites.archive.archived') },
            ]}
            value={isArchived}
            onChange={setIsArchived}
          />
          <SearchField
            label={t('sites.clients.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </>
      }
      footer={
        <Button icon="add" label={t('sites.clients.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryState query={query}>
        {() => (
          <VirtualList
            items={clients}
            variant="plain"
            renderItem={(client) => (
              <ClientCard client={client} onPress={() => openClient(client)} />
            )}
            empty={<NoClients isSearching={searchText !== ''} isArchived={isArchived} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      {isAdding && <ClientFormSheet onCreate={openClient} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
