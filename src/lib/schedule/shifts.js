import { toEpochMs } from '../time';

export const NO_FILTERS = { client_id: null, site_id: null, guard_id: null };

export function hasStarted(shift) {
  return shift.status === 'in_progress' || shift.status === 'completed';
}

export function startsInRange(shift, range) {
  const startMs = toEpochMs(shift.start_at);
  return startMs >= toEpochMs(range.start) && startMs < toEpochMs(range.end);
}

/** Returns the entries of `fields` that differ from `shift`. Instants compare by value. */
export function getChangedFields(shift, fields) {
  const normalizeValue = (name, value) => (name.endsWith('_at') ? toEpochMs(value) : value);
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => normalizeValue(name, value) !== normalizeValue(name, shift[name]),
    ),
  );
}

/** Narrows the sites, guards and shifts of a schedule. A filter that is null matches everything. */
export function filterSchedule(schedule, filters) {
  const matchesFilter = (name, value) => filters[name] === null || filters[name] === value;
  const sites = schedule.sites.filter(
    (site) => matchesFilter('client_id', site.client_id) && matchesFilter('site_id', site.id),
  );
  const siteIds = new Set(sites.map((site) => site.id));
  return {
    sites,
    guards: schedule.guards.filter((guard) => matchesFilter('guard_id', guard.id)),
    shifts: schedule.shifts.filter(
      (shift) => siteIds.has(shift.site_id) && matchesFilter('guard_id', shift.guard_id),
    ),
    leave: schedule.leave,
  };
}

/** Counts what needs a planner's attention among the shifts that start in `week`. */
export function summarizeWeek(shifts, week, currentTime) {
  const weekShifts = shifts.filter((shift) => startsInRange(shift, week));
  const upcomingShifts = weekShifts.filter((shift) => toEpochMs(shift.end_at) > currentTime);
  return {
    shiftCount: weekShifts.length,
    draftCount: weekShifts.filter((shift) => shift.status === 'draft').length,
    openCount: upcomingShifts.filter((shift) => shift.guard_id === null).length,
    unconfirmedShifts: upcomingShifts.filter((shift) => shift.guard_id && shift.needs_confirmation),
  };
}

/** `14 – 22` for full hours, else `14:30–22:00`. */
export function shortenTimeRange(startTime, endTime) {
  const areFullHours = startTime.endsWith(':00') && endTime.endsWith(':00');
  return areFullHours
    ? `${startTime.slice(0, 2)} – ${endTime.slice(0, 2)}`
    : `${startTime}–${endTime}`;
}

/** Returns the schedule with `pendingShifts` added, or replacing the shifts with their ids. */
export function applyPendingShifts(schedule, pendingShifts) {
  if (pendingShifts.length === 0) return schedule;
  const shiftsById = new Map([...schedule.shifts, ...pendingShifts].map((item) => [item.id, item]));
  const shifts = [...shiftsById.values()].sort(
    (a, b) => toEpochMs(a.start_at) - toEpochMs(b.start_at),
  );
  return { ...schedule, shifts };
}
