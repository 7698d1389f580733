/** The server's `find_conflict`, repeated for use during a drag. See test-cases/shift-conflicts.json. */
import { toEpochMs, toLocalDate } from '../time';

/**
 * @param {{ id?: string, guard_id: string | null, start_at: string, end_at: string }} shift
 * @param {{ shifts: object[], leave: object[] }} schedule Without cancelled shifts, and with only
 *   approved leave, as `GET /schedule` answers it.
 * @returns {{ code: 'shift_overlap', shift: object } | { code: 'guard_on_leave', leave: object } |
 *   null}
 */
export function findConflict(shift, schedule, timeZone) {
  const startMs = toEpochMs(shift.start_at);
  const endMs = toEpochMs(shift.end_at);
  const belongsToGuard = (row) => shift.guard_id !== null && row.guard_id === shift.guard_id;

  const overlappingShift = schedule.shifts.find(
    (other) =>
      belongsToGuard(other) &&
      other.id !== shift.id &&
      toEpochMs(other.start_at) < endMs &&
      toEpochMs(other.end_at) > startMs,
  );
  if (overlappingShift) return { code: 'shift_overlap', shift: overlappingShift };

  const leave = schedule.leave.find(
    (request) =>
      belongsToGuard(request) &&
      request.to_date >= toLocalDate(startMs, timeZone) &&
      request.from_date <= toLocalDate(endMs - 1, timeZone),
  );
  return leave ? { code: 'guard_on_leave', leave } : null;
}
