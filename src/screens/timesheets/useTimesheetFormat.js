import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { getDaysBetween, toLocalDate } from '../../lib/time';

/** Adds the formats of timesheets to those of `useFormat`. */
export function useTimesheetFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatNumber, formatTime, formatDate, timeZone } = format;

  /** `38.5` */
  const formatHourCount = (minutes) => formatNumber(minutes / 60);

  /** `38.5 h` */
  const formatHours = (minutes) => t('timesheets.hours', { hours: formatHourCount(minutes) });

  /** `22:00 – 06:00`. An end that the times alone would misstate also shows its day. */
  function formatSpan(start, end) {
    if (!end) return t('timesheets.since', { time: formatTime(start) });
    const dayCount = getDaysBetween(toLocalDate(start, timeZone), toLocalDate(end, timeZone));
    const impliedDayCount = formatTime(end) < formatTime(start) ? 1 : 0;
    const endDay = dayCount === impliedDayCount ? '' : `${formatDate(end, 'weekdayDay')}, `;
    return `${formatTime(start)} – ${endDay}${formatTime(end)}`;
  }

  return { ...format, formatHourCount, formatHours, formatSpan };
}
