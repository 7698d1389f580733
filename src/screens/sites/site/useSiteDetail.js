import { useTranslation } from 'react-i18next';

import {
  useArchiveSiteMutation,
  useGetClientQuery,
  useGetSiteQuery,
  useLazyGetSiteArchiveImpactQuery,
  useUpdateSiteMutation,
} from '../../../api/generated/endpoints';
import { useRunAction } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { combineQueries } from '../combineQueries';
import { useConfirmArchive } from '../useConfirmArchive';

import { usePlanners } from './usePlanners';

export function useSiteDetail(siteId) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const confirmArchive = useConfirmArchive();
  const [updateSite] = useUpdateSiteMutation();
  const [archiveSite] = useArchiveSiteMutation();
  const [loadArchiveImpact] = useLazyGetSiteArchiveImpactQuery();
  const siteQuery = useGetSiteQuery({ siteId });
  const site = siteQuery.currentData;
  const query = combineQueries({
    site: siteQuery,
    checkpoints: usePagedQuery('listCheckpoints', { siteId }, { loadAll: true }),
    routes: usePagedQuery('listRoutes', { siteId }, { loadAll: true }),
    planners: usePlanners(),
  });
  const { data: client } = useGetClientQuery({ clientId: site?.client_id }, { skip: !site });

  function confirmAndArchive() {
    return confirmArchive({
      name: site.name,
      message: t('sites.site.archiveMessage'),
      loadImpact: () => loadArchiveImpact({ siteId }).unwrap(),
      sendRequest: () => archiveSite({ siteId }).unwrap(),
    });
  }

  function restoreSite() {
    return runAction(() => updateSite({ siteId, body: { archived: false } }).unwrap(), {
      successMessage: t('sites.archive.restored', { name: site.name }),
    });
  }

  const isArchived = Boolean(site?.archived || client?.archived);
  return { query, site, client, isArchived, confirmAndArchive, restoreSite };
}
