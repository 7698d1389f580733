import { useMemo } from 'react';

import { scheduleApi } from '../../api/scheduleApi';
import { useCompany } from '../../hooks/useCompany';
import { getWeekDates, getWeekRange } from '../../lib/time';

/** Returns the company's week that contains the local `date`, and the query of its schedule. */
export function useWeekSchedule(date) {
  const { first_weekday: firstWeekday, timezone: timeZone } = useCompany();
  const [weekStart] = getWeekDates(date, firstWeekday);
  const week = useMemo(
    () => getWeekRange(weekStart, firstWeekday, timeZone),
    [weekStart, firstWeekday, timeZone],
  );
  return { week, query: scheduleApi.useGetScheduleQuery({ weekStart }) };
}
