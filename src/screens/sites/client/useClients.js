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
      sites: sitesQuery.items.filter((site) => site.client_id === client.id),
    }))
    .filter(({ name, contact_email: contactEmail, sites }) =>
      matchesSearch(searchText, name, contactEmail, ...sites.map((site) => site.name)),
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
