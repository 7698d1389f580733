import { useTranslation } from 'react-i18next';

import { useCompany } from '../../hooks/useCompany';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDuty } from '../../hooks/useDuty';
import { useFormat } from '../../hooks/useFormat';
import { useOfflineSnapshot } from '../../hooks/useOfflineSnapshot';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getNextAction, getShiftPhase } from '../../lib/duty';
import { findById } from '../../lib/fieldRecords';
import { groupShiftsByWeek } from '../../lib/shiftWeeks';
import { joinDetails } from '../../lib/text';
import { addDaysToDate, DAYS_PER_WEEK, SECOND_MS } from '../../lib/time';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export function useMyShifts() {
  const { t } = useTranslation();
  const { first_weekday: firstWeekday } = useCompany();
  const { timeZone, getToday, formatDateRange, formatDuration } = useFormat();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const query = useOfflineSnapshot();
  const duty = useDuty();
  const laterShifts = usePagedQuery(
    'listShifts',
    { rangeStart: query.data?.range_end, status: 'published' },
    { skip: !query.data, loadAll: true },
  ).items.filter((shift) => !findById(duty.shifts, shift.id));

  const nextAction = getNextAction(duty, duty.snapshot, currentTime);
  const otherShifts = [...duty.shifts, ...laterShifts].filter(
    (shift) => shift.id !== nextAction?.shift.id,
  );
  const isPast = (shift) => ['worked', 'missed'].includes(getShiftPhase(duty, shift, currentTime));

  function getWeekName(dates) {
    const today = getToday();
    if (dates.includes(today)) return t('shifts.thisWeek');
    if (dates.includes(addDaysToDate(today, DAYS_PER_WEEK))) return t('shifts.nextWeek');
    return formatDateRange(dates[0], dates.at(-1));
  }

  const upcomingShifts = otherShifts.filter((shift) => !isPast(shift));
  const weeks = groupShiftsByWeek(upcomingShifts, firstWeekday, timeZone).map((week) => ({
    title: joinDetails(getWeekName(week.dates), formatDuration(week.totalMinutes)),
    shifts: week.shifts,
  }));

  return { query, duty, currentTime, nextAction, weeks, pastShifts: otherShifts.filter(isPast) };
}
