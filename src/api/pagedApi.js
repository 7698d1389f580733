import { endpointsApi } from './generated/endpoints';

const MAX_PAGE_SIZE = 500;

/** `enhanceEndpoints` is the only public access to an endpoint's `query` and `providesTags`. */
function getDefinition(endpointName) {
  let definition;
  endpointsApi.enhanceEndpoints({
    endpoints: {
      [endpointName]: (endpointDefinition) => {
        definition = endpointDefinition;
      },
    },
  });
  return definition;
}

async function fetchAllPages(fetchPage) {
  const items = [];
  let result;
  do {
    result = await fetchPage({ limit: MAX_PAGE_SIZE, cursor: result?.data.next_cursor });
    if (result.error) return result;
    items.push(...result.data.items);
  } while (result.data.next_cursor);
  return { data: { ...result.data, items } };
}

/**
 * Pages any generated `{items, next_cursor}` endpoint. A refetch follows the new cursors from the
 * first page, so an insertion or a deletion causes no gap and no repeated row.
 */
export const pagedApi = endpointsApi.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: { cursor: undefined },
        getNextPageParam: (page) => (page.next_cursor ? { cursor: page.next_cursor } : undefined),
      },
      queryFn({ queryArg: { endpointName, args, loadAll }, pageParam }, _api, _options, baseQuery) {
        const { query } = getDefinition(endpointName);
        const fetchPage = (pageArgs) => baseQuery(query({ ...args, ...pageArgs }));
        return loadAll ? fetchAllPages(fetchPage) : fetchPage(pageParam);
      },
      providesTags: (_result, _error, { endpointName }) => getDefinition(endpointName).providesTags,
    }),
  }),
});
