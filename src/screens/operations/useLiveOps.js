import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { endpointsApi, useGetLiveOpsQuery } from '../../api/generated/endpoints';
import { useSocketEvent } from '../../hooks/useSocket';
import { SECOND_MS } from '../../lib/time';

const POLLING_INTERVAL_MS = 15 * SECOND_MS;

// RTK Query compares the selected fields one by one, so a position event renders no screen again.
function selectAllButPositions({ data, error }) {
  return { ...data, positions: undefined, hasData: data !== undefined, error };
}

/** `GET /live-ops` without its positions, as a query result. It polls while the screen is shown. */
export function useLiveOps() {
  const isFocused = useIsFocused();
  const { hasData, error, refetch, ...fields } = useGetLiveOpsQuery(undefined, {
    pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
    selectFromResult: selectAllButPositions,
  });
  return { data: hasData ? fields : undefined, error, refetch };
}

/** The cached `GET /live-ops`, for a child of a screen that has loaded it. */
export function useCachedLiveOps() {
  return endpointsApi.endpoints.getLiveOps.useQueryState().data;
}

export function useGuardPosition(guardId) {
  const { position } = endpointsApi.endpoints.getLiveOps.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({
      position: data?.positions.find((candidate) => candidate.guard_id === guardId),
    }),
  });
  return position;
}

/** Writes each position event into the cache. A refetch would cost a request per guard. */
export function usePositionEvents() {
  const dispatch = useDispatch();
  useSocketEvent('position:changed', (position) => {
    dispatch(
      endpointsApi.util.updateQueryData('getLiveOps', undefined, ({ positions }) => {
        const index = positions.findIndex(({ guard_id }) => guard_id === position.guard_id);
        positions[index === -1 ? positions.length : index] = position;
      }),
    );
  });
}
