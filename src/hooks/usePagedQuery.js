import { useMemo } from 'react';

import { pagedApi } from '../api/pagedApi';

const NO_ITEMS = [];

function mergePages(data) {
  return data && { ...data.pages[0], items: data.pages.flatMap((page) => page.items) };
}

/**
 * Reads an `{items, next_cursor}` endpoint, such as `usePagedQuery('listSites', { clientId })`.
 * The result is that of a query hook, with the loaded pages merged into `data.items`.
 *
 * @param {string} endpointName
 * @param {object} [args] The endpoint's arguments, without `cursor`.
 * @param {{ loadAll?: boolean, skip?: boolean, pollingInterval?: number }} [options] With
 *   `loadAll`, the data appears only when the last page has arrived.
 */
export function usePagedQuery(endpointName, args = {}, { loadAll = false, ...options } = {}) {
  const query = pagedApi.useListPagesInfiniteQuery({ endpointName, args, loadAll }, options);
  const data = useMemo(() => mergePages(query.data), [query.data]);

  return {
    data,
    /** Undefined while `data` still belongs to earlier `args`. */
    currentData: query.currentData && data,
    items: data?.items ?? NO_ITEMS,
    error: query.error,
    isLoading: query.isLoading,
    isFetching: query.isFetching,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    },
  };
}
