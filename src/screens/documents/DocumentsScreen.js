import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryState, Screen, VirtualList } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';

import { DocumentItem } from './DocumentItem';
import { DocumentMenu, RenameSheet, UploadSheet } from './DocumentSheets';
import { UploadCard } from './UploadCard';
import { useDocumentActions } from './useDocumentActions';
import { useDocumentUpload } from './useDocumentUpload';

export function DocumentsScreen({ route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canManage = user.role !== 'client';
  const clientId = route.params?.clientId;
  const query = usePagedQuery('listDocuments', { clientId });
  const { items: clients } = usePagedQuery('listClients', {}, { loadAll: true });
  const actions = useDocumentActions();
  const uploader = useDocumentUpload();
  const [menuDocument, setMenuDocument] = useState(null);
  const [renamedDocument, setRenamedDocument] = useState(null);

  const getClientName = (id) => clients.find((client) => client.id === id)?.name;
  const shownClientId = clientId ?? user.client_id;

  return (
    <Screen
      title={t('documents.title')}
      eyebrow={shownClientId ? getClientName(shownClientId) : t('documents.allClients')}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      footer={
        canManage && (
          <Button
            icon="cloud-upload-outline"
            label={t('documents.upload.action')}
            isDisabled={Boolean(uploader.upload)}
            onPress={uploader.pickFile}
          />
        )
      }
    >
      {uploader.upload && (
        <UploadCard
          upload={uploader.upload}
          onRetry={() => uploader.startUpload(uploader.upload)}
          onDismiss={uploader.dismissUpload}
        />
      )}
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            items={items}
            renderItem={(item) => (
              <DocumentItem
                item={item}
                clientName={shownClientId ? null : getClientName(item.client_id)}
                onOpen={() => actions.openDocument(item)}
                onShare={() => actions.shareDocument(item)}
                onOpenMenu={canManage ? () => setMenuDocument(item) : undefined}
              />
            )}
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
            empty={
              <EmptyState
                icon="folder-open-outline"
                title={t('documents.emptyTitle')}
                message={
                  canManage ? t('documents.plannerEmptyMessage') : t('documents.clientEmptyMessage')
                }
              />
            }
          />
        )}
      </QueryState>
      {menuDocument && (
        <DocumentMenu
          title={menuDocument.title}
          onShare={() => actions.shareDocument(menuDocument)}
          onRename={() => setRenamedDocument(menuDocument)}
          onRemove={() => actions.removeDocument(menuDocument)}
          onClose={() => setMenuDocument(null)}
        />
      )}
      {renamedDocument && (
        <RenameSheet
          title={renamedDocument.title}
          onSave={(body) => actions.renameDocument(renamedDocument, body)}
          onClose={() => setRenamedDocument(null)}
        />
      )}
      {uploader.pickedFile && (
        <UploadSheet
          file={uploader.pickedFile}
          clientId={clientId}
          clients={clients}
          onUpload={uploader.startUpload}
          onClose={uploader.discardFile}
        />
      )}
    </Screen>
  );
}
