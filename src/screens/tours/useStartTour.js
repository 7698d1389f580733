import { useRunAction } from '../../components';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';

/** Returns `startTour(shift, route)`, which resolves to whether the start was saved. */
export function useStartTour() {
  const runAction = useRunAction();
  const recordItem = useRecordFieldItem();
  return (shift, route) =>
    runAction(() =>
      recordItem('tour_start', {
        shift_id: shift.id,
        route_id: route.id,
        route_revision_id: route.revision_id,
      }),
    );
}
