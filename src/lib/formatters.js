import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { LANGUAGES } from '../i18n/languages';

import {
  addDaysToDate,
  DAY_MS,
  getDaysBetween,
  HOUR_MS,
  isLocalDate,
  MINUTE_MS,
  SECOND_MS,
  toEpochMs,
  toLocalDate,
  toLocalTime,
} from './time';

const REFERENCE_MONDAY = '2024-01-01';

/**
 * @typedef {'short' | 'long' | 'full' | 'dayMonth' | 'dayMonthYear' | 'monthYear' | 'weekday' |
 *   'weekdayShort' | 'weekdayDay' | 'day'} DateStyle In order: Mon 11 Jan; Monday 11 January;
 *   Mon 11 Jan 2027; 11 January; 11 Jan 2027; January 2027; Monday; Mon; Mon 11; 11.
 */

/** A `day` parameter is a local date or an instant. */
export function createFormatters({ t, language, timeZone, clock }) {
  const locale = LANGUAGES[language].dateLocale;
  const resolveDate = (day) => (isLocalDate(day) ? day : toLocalDate(day, timeZone));

  /** Today's local date in the company's zone. */
  const getToday = () => toLocalDate(clock.getTime(), timeZone);

  /** `22:00` */
  const formatTime = (instant) => toLocalTime(instant, timeZone);

  /** `22:00 – 06:00` */
  const formatTimeRange = (start, end) => `${formatTime(start)} – ${formatTime(end)}`;

  /** @param {DateStyle} [style] */
  const formatDate = (day, style = 'short') =>
    format(parseISO(resolveDate(day)), t(`common.datePatterns.${style}`), { locale });

  /** `Monday` for 0, to `Sunday` for 6. */
  const formatWeekday = (weekday, style = 'weekday') =>
    formatDate(addDaysToDate(REFERENCE_MONDAY, weekday), style);

  /** `Today`, `Yesterday`, `Tomorrow`, else `Mon 11 Jan`, with the year if it is another one. */
  function formatRelativeDate(day) {
    const date = resolveDate(day);
    const today = getToday();
    switch (getDaysBetween(today, date)) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full');
    }
  }

  /** `Today, 22:00` or `Mon 11 Jan, 22:00` */
  const formatDateTime = (instant) => `${formatRelativeDate(instant)}, ${formatTime(instant)}`;

  /** `25 – 29 January`, `28 Dec – 3 Jan`, or `Monday 11 January` for a single day. */
  function formatDateRange(firstDay, lastDay) {
    const firstDate = resolveDate(firstDay);
    const lastDate = resolveDate(lastDay);
    if (firstDate === lastDate) {
      return formatDate(firstDate, 'long');
    }
    if (firstDate.slice(0, 7) === lastDate.slice(0, 7)) {
      return `${formatDate(firstDate, 'rangeStartDay')} – ${formatDate(lastDate, 'dayMonth')}`;
    }
    return `${formatDate(firstDate, 'dayMonthShort')} – ${formatDate(lastDate, 'dayMonthShort')}`;
  }

  /** `8 h`, `49 min` or `7 h 30 min` */
  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = Math.floor(totalMinutes % 60);
    if (hours === 0) {
      return t('common.duration.minutes', { minutes });
    }
    return minutes === 0
      ? t('common.duration.hours', { hours })
      : t('common.duration.hoursMinutes', { hours, minutes });
  }

  /** `12 s ago`, `4 min ago`, `3 h ago` or `2 days ago` */
  function formatAge(instant, currentTime = clock.getTime()) {
    const ageMs = currentTime - toEpochMs(instant);
    if (ageMs < 5 * SECOND_MS) {
      return t('common.age.justNow');
    }
    if (ageMs < MINUTE_MS) {
      return t('common.age.seconds', { seconds: Math.floor(ageMs / SECOND_MS) });
    }
    if (ageMs < HOUR_MS) {
      return t('common.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('common.age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
    }
    return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
  }

  /** `1,234.5` */
  const formatNumber = (value, maximumFractionDigits = 1) =>
    value.toLocaleString(language, { maximumFractionDigits });

  return {
    timeZone,
    getToday,
    formatTime,
    formatTimeRange,
    formatDate,
    formatWeekday,
    formatRelativeDate,
    formatDateTime,
    formatDateRange,
    formatDuration,
    formatAge,
    formatNumber,
  };
}
