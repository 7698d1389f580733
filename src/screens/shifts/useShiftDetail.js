import { skipToken } from '@reduxjs/toolkit/query';

import { useGetShiftQuery, useGetSiteQuery } from '../../api/generated/endpoints';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDuty } from '../../hooks/useDuty';
import { useOfflineSnapshot } from '../../hooks/useOfflineSnapshot';
import { findById } from '../../lib/fieldRecords';
import { SECOND_MS } from '../../lib/time';

/** Reads the shift from the offline snapshot, and from the server only if it is not in there. */
export function useShiftDetail(shiftId) {
  const currentTime = useCurrentTime(SECOND_MS);
  const snapshotQuery = useOfflineSnapshot();
  const duty = useDuty();
  const { snapshot } = duty;

  const storedShift = duty.shift?.id === shiftId ? duty.shift : findById(duty.shifts, shiftId);
  const shiftQuery = useGetShiftQuery(snapshot && !storedShift ? { shiftId } : skipToken);
  const shift = storedShift ?? shiftQuery.currentData;
  const storedSite = shift && snapshot && findById(snapshot.sites, shift.site_id);
  const siteQuery = useGetSiteQuery(shift && !storedSite ? { siteId: shift.site_id } : skipToken);

  return {
    query: snapshot && !storedShift ? shiftQuery : { ...snapshotQuery, data: shift },
    shift,
    site: storedSite ?? siteQuery.currentData,
    duty,
    currentTime,
  };
}
