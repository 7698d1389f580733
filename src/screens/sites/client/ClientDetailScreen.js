import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, QueryState, Screen } from '../../../components';

import { ClientFormSheet } from './ClientFormSheet';
import { ClientPortal, ClientSites, ClientSummary, ClientSwitches } from './ClientSections';
import { useClientDetail } from './useClientDetail';

export function ClientDetailScreen({ route }) {
  const { t } = useTranslation();
  const { query, client, saveChanges, confirmAndArchive, restoreClient } = useClientDetail(
    route.params.clientId,
  );
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen
      title={t('sites.client.title')}
      actions={
        client && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('sites.client.edit')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      footer={
        client?.archived && <Button label={t('sites.client.restore')} onPress={restoreClient} />
      }
      isRefreshing={query.isRefreshing}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ activeSites, archivedSites, users }) => (
          <>
            {client.archived && (
              <Banner
                tone="warning"
                icon="archive-outline"
                message={t('sites.client.isArchived')}
              />
            )}
            <ClientSummary client={client} />
            <ClientSites client={client} sites={[...activeSites.items, ...archivedSites.items]} />
            <ClientPortal client={client} users={users.items} />
            {!client.archived && (
              <>
                <ClientSwitches client={client} onChange={saveChanges} />
                <Button
                  variant="danger"
                  icon="archive-outline"
                  label={t('sites.client.archive')}
                  onPress={confirmAndArchive}
                />
              </>
            )}
          </>
        )}
      </QueryState>
      {isEditing && <ClientFormSheet client={client} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
