/**
 * Joins named query results into one for `QueryState`. Its `data` holds each result's data under
 * the same name, once all have arrived. A falsy entry stands for a skipped query.
 */
export function combineQueries(queriesByName) {
  const entries = Object.entries(queriesByName).filter(([, query]) => query);
  const queries = entries.map(([, query]) => query);
  const isComplete = queries.every((query) => query.currentData !== undefined);

  return {
    data: isComplete
      ? Object.fromEntries(entries.map(([name, query]) => [name, query.currentData]))
      : undefined,
    error: queries.find((query) => query.error)?.error,
    isRefreshing: isComplete && queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
