/**
 * Converts between a time entry's instants and the local dates and times of its forms.
 *
 * @typedef {{ start_at: string, end_at: string | null }} BreakTimes
 * @typedef {{ check_in_at: string, check_out_at: string | null, breaks: BreakTimes[] }} EntryTimes
 */
import {
  addDaysToDate,
  fromLocalDateTime,
  getMinutesBetween,
  toEpochMs,
  toLocalDate,
  toLocalTime,
} from './time';

const MAX_ENTRY_MINUTES = 24 * 60;

/** The original values of an entry that does not exist yet. */
export const NO_TIMES = { check_in_at: null, check_out_at: null, breaks: [] };

/** Without a check-out, the time is empty and the date is that of `plannedEnd`. */
export function toFormValues(times, plannedEnd, timeZone) {
  const formatTime = (instant) => (instant ? toLocalTime(instant, timeZone) : '');
  return {
    check_in_date: toLocalDate(times.check_in_at, timeZone),
    check_in_time: formatTime(times.check_in_at),
    check_out_date: toLocalDate(times.check_out_at ?? plannedEnd, timeZone),
    check_out_time: formatTime(times.check_out_at),
    breaks: times.breaks.map((entryBreak) => ({
      original: entryBreak,
      start_time: formatTime(entryBreak.start_at),
      end_time: formatTime(entryBreak.end_at),
    })),
  };
}

/** An untouched value keeps its instant: its seconds, and its side of a clock change. */
function resolveInstant(date, time, original, timeZone) {
  const isUntouched =
    original &&
    toLocalDate(original, timeZone) === date &&
    toLocalTime(original, timeZone) === time;
  return isUntouched ? original : fromLocalDateTime(date, time, timeZone);
}

/** A break has no date field, so a time before the check-in's belongs to the next day. */
function resolveBreakInstant(time, original, values, timeZone) {
  const date = addDaysToDate(values.check_in_date, time < values.check_in_time ? 1 : 0);
  return resolveInstant(date, time, original, timeZone);
}

/** @returns {EntryTimes} */
export function toEntryTimes(values, original, timeZone) {
  const { check_in_date: inDate, check_in_time: inTime } = values;
  const { check_out_date: outDate, check_out_time: outTime } = values;
  return {
    check_in_at: resolveInstant(inDate, inTime, original.check_in_at, timeZone),
    check_out_at: outTime
      ? resolveInstant(outDate, outTime, original.check_out_at, timeZone)
      : null,
    breaks: values.breaks.map((row) => ({
      start_at: resolveBreakInstant(row.start_time, row.original?.start_at, values, timeZone),
      end_at: resolveBreakInstant(row.end_time, row.original?.end_at, values, timeZone),
    })),
  };
}

const serializeBreaks = (breaks) => breaks.map((row) => `${row.start_at}/${row.end_at}`).join();

/** Returns the fields of `times` that differ from `original`. */
export function getChangedTimes(times, original) {
  const changes = {};
  if (times.check_in_at !== original.check_in_at) changes.check_in_at = times.check_in_at;
  if (times.check_out_at !== original.check_out_at) changes.check_out_at = times.check_out_at;
  if (serializeBreaks(times.breaks) !== serializeBreaks(original.breaks)) {
    changes.breaks = times.breaks;
  }
  return changes;
}

/**
 * Repeats the server's checks, because a correction request can be written offline.
 *
 * @returns {'reversed' | 'tooLong' | 'inFuture' | null}
 */
export function findTimeProblem({ check_in_at: checkInAt, check_out_at: checkOutAt }, currentTime) {
  if (checkOutAt) {
    const minutes = getMinutesBetween(checkInAt, checkOutAt);
    if (minutes <= 0) return 'reversed';
    if (minutes > MAX_ENTRY_MINUTES) return 'tooLong';
  }
  return toEpochMs(checkOutAt ?? checkInAt) > currentTime ? 'inFuture' : null;
}

/** The shift of a time entry, as it was planned. */
export function getPlannedShift(entry) {
  return {
    id: entry.shift_id,
    site_name: entry.site_name,
    start_at: entry.planned_start_at,
    end_at: entry.planned_end_at,
  };
}
