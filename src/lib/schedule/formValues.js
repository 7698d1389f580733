/** Converts between a shift and its form, which holds company-local dates and times. */
import { addDaysToDate, fromLocalDateTime, toLocalDate, toLocalTime } from '../time';

export const DEFAULT_TIMES = { start_time: '08:00', end_time: '16:00' };

export function toLocalTimes(shift, timeZone) {
  return {
    date: toLocalDate(shift.start_at, timeZone),
    start_time: toLocalTime(shift.start_at, timeZone),
    end_time: toLocalTime(shift.end_at, timeZone),
  };
}

export function endsNextDay(localTimes) {
  return localTimes.end_time <= localTimes.start_time;
}

/** When the clocks go back, a local time has two instants, so an untouched one keeps its own. */
function resolveInstant(date, time, storedInstant, timeZone) {
  const isUntouched =
    storedInstant !== undefined &&
    toLocalDate(storedInstant, timeZone) === date &&
    toLocalTime(storedInstant, timeZone) === time;
  return isUntouched ? storedInstant : fromLocalDateTime(date, time, timeZone);
}

/** @returns {{ start_at: string, end_at: string }} */
export function toInstants(localTimes, timeZone, storedShift) {
  const { date, start_time: startTime, end_time: endTime } = localTimes;
  const endDate = endsNextDay(localTimes) ? addDaysToDate(date, 1) : date;
  return {
    start_at: resolveInstant(date, startTime, storedShift?.start_at, timeZone),
    end_at: resolveInstant(endDate, endTime, storedShift?.end_at, timeZone),
  };
}

/**
 * `storedShift` travels with the values, so that a save names the version that the planner saw.
 *
 * @param {object} initialValues The form's fields for a new shift; `date` is required.
 */
export function createFormValues(storedShift, initialValues, timeZone) {
  const storedValues = storedShift && {
    site_id: storedShift.site_id,
    route_id: storedShift.route_id,
    guard_id: storedShift.guard_id,
    notes: storedShift.notes ?? '',
    ...toLocalTimes(storedShift, timeZone),
  };
  return {
    storedShift,
    site_id: '',
    route_id: null,
    guard_id: null,
    notes: '',
    ...DEFAULT_TIMES,
    status: !storedShift || storedShift.status === 'draft' ? 'draft' : 'published',
    isRepeated: false,
    weekdays: [],
    until_date: '',
    appliesToFollowing: false,
    ...(storedValues ?? initialValues),
  };
}

/** Returns the body of `POST /shifts`. */
export function toShiftFields(values, timeZone) {
  return {
    site_id: values.site_id,
    route_id: values.route_id,
    guard_id: values.guard_id,
    notes: values.notes,
    status: values.status,
    ...toInstants(values, timeZone, values.storedShift),
  };
}
