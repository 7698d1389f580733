import { useTranslation } from 'react-i18next';

import {
  useArchiveClientMutation,
  useGetClientQuery,
  useLazyGetClientArchiveImpactQuery,
  useUpdateClientMutation,
} from '../../../api/generated/endpoints';
import { useRunAction } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { combineQueries } from '../combineQueries';
import { useConfirmArchive } from '../useConfirmArchive';

export function useClientDetail(clientId) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const confirmArchive = useConfirmArchive();
  const [updateClient] = useUpdateClientMutation();
  const [archiveClient] = useArchiveClientMutation();
  const [loadArchiveImpact] = useLazyGetClientArchiveImpactQuery();
  const query = combineQueries({
    client: useGetClientQuery({ clientId }),
    activeSites: usePagedQuery('listSites', { clientId }, { loadAll: true }),
    archivedSites: usePagedQuery('listSites', { clientId, archived: true }, { loadAll: true }),
    users: usePagedQuery('listUsers', { clientId, active: true }, { loadAll: true }),
  });
  const client = query.data?.client;

  function saveChanges(body, successMessage = t('common.saved')) {
    return runAction(() => updateClient({ clientId, body }).unwrap(), { successMessage });
  }

  function confirmAndArchive() {
    return confirmArchive({
      name: client.name,
      message: t('sites.client.archiveMessage'),
      loadImpact: () => loadArchiveImpact({ clientId }).unwrap(),
      sendRequest: () => archiveClient({ clientId }).unwrap(),
    });
  }

  function restoreClient() {
    return saveChanges({ archived: false }, t('sites.archive.restored', { name: client.name }));
  }

  return { query, client, saveChanges, confirmAndArchive, restoreClient };
}
