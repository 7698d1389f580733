import { useMemo } from 'react';

import { useOfflineSnapshot } from '../../hooks/useOfflineSnapshot';
import { usePagedQuery } from '../../hooks/usePagedQuery';

/** The sites of the guard's stored shifts and, once loaded, those of earlier shifts. */
export function useReportableSites() {
  const { data: snapshot } = useOfflineSnapshot();
  const { items: listedSites } = usePagedQuery('listSites', {}, { loadAll: true });
  return useMemo(() => {
    const sites = [...listedSites, ...(snapshot?.sites ?? [])];
    return [...new Map(sites.map((site) => [site.id, site])).values()];
  }, [listedSites, snapshot]);
}
