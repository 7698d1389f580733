import { useNavigation } from '@react-navigation/native';

import { useGetGuardTimesheetQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOutbox } from '../../hooks/useOutbox';
import { toEpochMs } from '../../lib/time';

import { useWeek } from './useWeek';

const getRowStart = (row) => toEpochMs(row.entry?.check_in_at ?? row.missedShift.start_at);

function listRows({ entries, missed_shifts: missedShifts }) {
  return [
    ...entries.map((entry) => ({ id: entry.id, entry })),
    ...missedShifts.map((missedShift) => ({ id: missedShift.id, missedShift })),
  ].sort((first, second) => getRowStart(first) - getRowStart(second));
}

/** Without `guardId`, the timesheet is the signed-in guard's own. */
export function useGuardTimesheet({ guardId, date } = {}) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const outboxItems = useOutbox().items;
  const week = useWeek(date);
  const resolvedGuardId = guardId ?? user.id;
  const query = useGetGuardTimesheetQuery({ guardId: resolvedGuardId, ...week.range });
  const timesheet = query.currentData;

  /** Returns the latest request for the shift's missing entry, sent or still in the outbox. */
  function findCorrection(shiftId) {
    const isQueued = outboxItems.some(
      ({ type, payload, state }) =>
        type === 'correction_request' && payload.shift_id === shiftId && state !== 'rejected',
    );
    if (isQueued) return { status: 'pending' };
    return timesheet.corrections.findLast((correction) => correction.shift_id === shiftId);
  }

  /** Returns what a tap on a missed shift does, or undefined if this user can do nothing. */
  function getMissedShiftAction(shift) {
    const isRequested = findCorrection(shift.id)?.status === 'pending';
    if (timesheet.is_locked) return undefined;
    if (user.role === 'admin') {
      return isRequested
        ? () => navigation.navigate('ReviewQueue', { segment: 'corrections' })
        : () => navigation.navigate('TimeEntryForm', { shift, guardName: timesheet.guard_name });
    }
    if (user.role === 'guard' && !isRequested) {
      return () => navigation.navigate('CorrectionForm', { shiftId: shift.id, shift });
    }
    return undefined;
  }

  return {
    guardId: resolvedGuardId,
    isOwn: resolvedGuardId === user.id,
    guardName: query.data?.guard_name,
    week,
    // Another week's hours must not show under this week's dates while it loads.
    query: { ...query, data: timesheet },
    rows: timesheet ? listRows(timesheet) : [],
    findCorrection,
    getMissedShiftAction,
  };
}
