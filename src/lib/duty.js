/** What a guard is doing now, and what comes next. */
import { applyOutboxItems, findById } from './fieldRecords';
import { getMinutesBetween, HOUR_MS, MINUTE_MS, toEpochMs } from './time';

const CHECK_IN_LEAD_TIME_MS = 15 * MINUTE_MS;
const CHECK_OUT_OVERDUE_DELAY_MS = 2 * HOUR_MS;

const EMPTY_SNAPSHOT = { shifts: [], sites: [], routes: [], time_entries: [], tour_run: null };

/** A shift that was reassigned or cancelled during an offline check-in is known from its entry. */
function getEntryShift(entry, shifts) {
  return (
    findById(shifts, entry.shift_id) ?? {
      id: entry.shift_id,
      site_id: entry.site_id,
      start_at: entry.planned_start_at,
      end_at: entry.planned_end_at,
      status: 'in_progress',
    }
  );
}

/**
 * @typedef {object} Duty
 * @property {object[]} shifts
 * @property {object[]} entries
 * @property {object | null} entry The open time entry. `shift` and `site` belong to it.
 * @property {object | null} shift
 * @property {object | null} site
 * @property {object | null} activeBreak
 * @property {object | null} tour The active tour.
 * @property {object | null} latestTour The active tour, or else the last one.
 *
 * @returns {Duty}
 */
export function computeDuty(snapshot = EMPTY_SNAPSHOT, outboxItems = []) {
  const { entries, tour } = applyOutboxItems(snapshot, outboxItems);
  const entry = entries.findLast((candidate) => !candidate.check_out_at) ?? null;
  return {
    shifts: snapshot.shifts,
    entries,
    entry,
    shift: entry && getEntryShift(entry, snapshot.shifts),
    site: entry && findById(snapshot.sites, entry.site_id),
    activeBreak: entry?.breaks.find((row) => !row.end_at) ?? null,
    tour: tour?.status === 'active' ? tour : null,
    latestTour: tour,
  };
}

export function getCheckInStart(shift) {
  return toEpochMs(shift.start_at) - CHECK_IN_LEAD_TIME_MS;
}

export function hasEnded(shift, currentTime) {
  return currentTime >= toEpochMs(shift.end_at);
}

export function isCheckInOpen(shift, currentTime) {
  return currentTime >= getCheckInStart(shift) && !hasEnded(shift, currentTime);
}

export function isCheckOutOverdue(shift, currentTime) {
  return currentTime > toEpochMs(shift.end_at) + CHECK_OUT_OVERDUE_DELAY_MS;
}

export function isAdjoining(shift, nextShift) {
  return toEpochMs(shift.end_at) === toEpochMs(nextShift.start_at);
}

export function listShiftEntries(duty, shift) {
  return duty.entries.filter((entry) => entry.shift_id === shift.id);
}

/** @returns {'onDuty' | 'worked' | 'cancelled' | 'missed' | 'checkInOpen' | 'upcoming'} */
export function getShiftPhase(duty, shift, currentTime) {
  if (duty.entry?.shift_id === shift.id) return 'onDuty';
  if (shift.status === 'completed' || listShiftEntries(duty, shift).length > 0) return 'worked';
  if (shift.status === 'cancelled') return 'cancelled';
  if (hasEnded(shift, currentTime)) return 'missed';
  return isCheckInOpen(shift, currentTime) ? 'checkInOpen' : 'upcoming';
}

export function listSiteRoutes(snapshot, siteId) {
  return snapshot.routes.filter((route) => route.site_id === siteId);
}

export function sumBreakMinutes(entry, currentTime) {
  return entry.breaks.reduce(
    (total, row) => total + Math.max(0, getMinutesBetween(row.start_at, row.end_at ?? currentTime)),
    0,
  );
}

/**
 * @returns {{ shift: object, action: 'checkIn' | 'view' | 'endBreak' | 'continueTour' |
 *   'moveToShift' | 'checkOut' | 'startTour', nextShift?: object } | null} Null without a shift.
 */
export function getNextAction(duty, snapshot, currentTime) {
  const findShift = (phase) =>
    duty.shifts.find((shift) => getShiftPhase(duty, shift, currentTime) === phase);
  const dueShift = findShift('checkInOpen');
  const { shift } = duty;

  if (!shift) {
    const tourShift = duty.tour && findById(duty.shifts, duty.tour.shift_id);
    if (tourShift && !hasEnded(tourShift, currentTime)) {
      return { shift: tourShift, action: 'continueTour' };
    }
    if (dueShift) return { shift: dueShift, action: 'checkIn' };
    const upcomingShift = findShift('upcoming');
    return upcomingShift ? { shift: upcomingShift, action: 'view' } : null;
  }

  if (isCheckOutOverdue(shift, currentTime)) return { shift, action: 'checkOut' };
  if (duty.activeBreak) return { shift, action: 'endBreak' };
  if (duty.tour) return { shift, action: 'continueTour' };
  if (dueShift && isAdjoining(shift, dueShift)) {
    return { shift, action: 'moveToShift', nextShift: dueShift };
  }
  if (hasEnded(shift, currentTime)) return { shift, action: 'checkOut' };
  const hasRoutes = listSiteRoutes(snapshot, shift.site_id).length > 0;
  return { shift, action: hasRoutes ? 'startTour' : 'view' };
}
