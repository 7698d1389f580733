import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

const ACCESS_LOST_STATUSES = [403, 404];

/**
 * Renders `children(data)` whenever there is data, also if refreshing it failed. Otherwise it shows
 * the skeleton, or the error or offline state with Retry.
 *
 * @param {{ query: object, skeleton?: React.ReactNode,
 *   children: (data: any) => React.ReactNode }} props `query` is an RTK Query hook's result.
 */
export function QueryState({ query, skeleton = <Skeleton />, children }) {
  const { data, error, refetch } = query;
  // After an error, `data` may belong to the previous arguments.
  const currentData = 'currentData' in query ? query.currentData : data;
  if (error && (currentData === undefined || ACCESS_LOST_STATUSES.includes(error.status))) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return data === undefined ? skeleton : children(data);
}
