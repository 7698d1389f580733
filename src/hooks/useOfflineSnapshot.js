import { useSelector } from 'react-redux';

import { endpointsApi } from '../api/generated/endpoints';

/**
 * The guard's working data as a query result. `data` is the last stored response of
 * `GET /me/offline-snapshot`, which never expires.
 */
export function useOfflineSnapshot() {
  const { error, isFetching, refetch } = endpointsApi.useGetOfflineSnapshotQuery(undefined, {
    // The signed-in shell stays subscribed, so another mount needs no request.
    refetchOnMountOrArgChange: false,
  });
  const data = useSelector((state) => state.workingData.snapshot) ?? undefined;
  return { data, error, isLoading: !data && isFetching, isFetching, refetch };
}
