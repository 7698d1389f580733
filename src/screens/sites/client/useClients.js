import { useState } from 'react';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { matchesSearch } from '../../../lib/text';
import { combineQueries } from '../combineQueries';

export function useClients() {
  const [isArchived, setIsArchived] = useState(false);
  const [searchText, setSearchText] = useState('');
  const clientsQuery = usePagedQuery('listClients', { archived: isArchived }, { loadAll: true });
  const sitesQuery = usePagedQuery('listSites', { archived: isArchived }, { loadAll: true });

  const clients = clientsQuery.items
    .map((client) => ({
      ...client,
      siteNames: sitesQuery.items
        .filter((site) => site.client_id === client.id)
        .map((site) => site.name),
    }))
    .filter((client) =>
      matchesSearch(searchText, client.name, client.contact_email, ...client.siteNames),
    );

  return {
    query: combineQueries({ clientsQuery, sitesQuery }),
    clients,
    isArchived,
    setIsArchived,
    searchText,
    setSearchText,
  };
}
