/**
 * All time zone arithmetic of the app.
 *
 * @typedef {string | number | Date} Instant An ISO 8601 timestamp, epoch milliseconds or a Date.
 * @typedef {string} Timestamp ISO 8601 in UTC, as the API takes it.
 * @typedef {string} LocalDate `2027-01-11`. Local dates compare correctly as strings.
 * @typedef {string} LocalTime `22:00`.
 */
import { tzOffset } from '@date-fns/tz';

import { ensureTimeZoneSupport } from './timeZoneSupport';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export function toEpochMs(instant) {
  return new Date(instant).getTime();
}

/** @returns {Timestamp} */
export function toTimestamp(instant) {
  return new Date(instant).toISOString();
}

export function isLocalDate(value) {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value);
}

function getOffsetMs(epochMs, timeZone) {
  ensureTimeZoneSupport(timeZone);
  return tzOffset(timeZone, new Date(epochMs)) * MINUTE_MS;
}

function toWallClock(instant, timeZone) {
  const epochMs = toEpochMs(instant);
  return toTimestamp(epochMs + getOffsetMs(epochMs, timeZone));
}

/** @returns {LocalDate} */
export function toLocalDate(instant, timeZone) {
  return toWallClock(instant, timeZone).slice(0, 10);
}

/** @returns {LocalTime} */
export function toLocalTime(instant, timeZone) {
  return toWallClock(instant, timeZone).slice(11, 16);
}

/**
 * A time that a clock change skips moves forward, and a repeated one takes its first occurrence.
 *
 * @returns {Timestamp}
 */
export function fromLocalDateTime(localDate, localTime, timeZone) {
  const wallClockMs = toEpochMs(`${localDate}T${localTime}:00Z`);
  const offsetBefore = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return toTimestamp(wallClockMs - (validOffset ?? offsetBefore));
}

/** @returns {LocalDate} */
export function addDaysToDate(localDate, dayCount) {
  return toTimestamp(toEpochMs(localDate) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns 0 for equal local dates, and a negative count if `toDate` is earlier. */
export function getDaysBetween(fromDate, toDate) {
  return (toEpochMs(toDate) - toEpochMs(fromDate)) / DAY_MS;
}

/** Returns the elapsed minutes, which are fractional for instants with seconds. */
export function getMinutesBetween(startInstant, endInstant) {
  return (toEpochMs(endInstant) - toEpochMs(startInstant)) / MINUTE_MS;
}

/** @returns {Timestamp} The same wall-clock time, `dayCount` days later. */
export function addDaysInZone(instant, dayCount, timeZone) {
  if (dayCount === 0) {
    // Converting back would move the second occurrence of a repeated time to the first.
    return toTimestamp(instant);
  }
  const localDate = addDaysToDate(toLocalDate(instant, timeZone), dayCount);
  return fromLocalDateTime(localDate, toLocalTime(instant, timeZone), timeZone);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekday(localDate) {
  return (new Date(localDate).getUTCDay() + 6) % DAYS_PER_WEEK;
}

/** @returns {LocalDate[]} The seven dates of the week that contains `localDate`. */
export function getWeekDates(localDate, firstWeekday) {
  const dayIndex = (getWeekday(localDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDaysToDate(localDate, index - dayIndex),
  );
}

/** @returns {{ start: Timestamp, end: Timestamp }} The half-open range covering both dates. */
export function getDateRange(firstDate, lastDate, timeZone) {
  return {
    start: fromLocalDateTime(firstDate, '00:00', timeZone),
    end: fromLocalDateTime(addDaysToDate(lastDate, 1), '00:00', timeZone),
  };
}

/** @returns {{ dates: LocalDate[], start: Timestamp, end: Timestamp }} */
export function getWeekRange(localDate, firstWeekday, timeZone) {
  const dates = getWeekDates(localDate, firstWeekday);
  return { dates, ...getDateRange(dates[0], dates[DAYS_PER_WEEK - 1], timeZone) };
}
