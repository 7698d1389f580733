import { getMinutesBetween, getWeekDates, toLocalDate } from './time';

/**
 * Groups sorted shifts by the company-local week in which they start.
 *
 * @returns {{ dates: string[], shifts: object[], totalMinutes: number }[]}
 */
export function groupShiftsByWeek(shifts, firstWeekday, timeZone) {
  const weeks = new Map();
  for (const shift of shifts) {
    const dates = getWeekDates(toLocalDate(shift.start_at, timeZone), firstWeekday);
    const week = weeks.get(dates[0]) ?? { dates, shifts: [], totalMinutes: 0 };
    week.shifts.push(shift);
    week.totalMinutes += getMinutesBetween(shift.start_at, shift.end_at);
    weeks.set(dates[0], week);
  }
  return [...weeks.values()];
}

/** A shift that ends at midnight ends on the day of its start. */
export function isOvernight(shift, timeZone) {
  const lastInstant = new Date(shift.end_at).getTime() - 1;
  return toLocalDate(lastInstant, timeZone) !== toLocalDate(shift.start_at, timeZone);
}
