import { useState } from 'react';

import { useCompany } from '../../hooks/useCompany';
import { useFormat } from '../../hooks/useFormat';
import { addDaysToDate, DAYS_PER_WEEK, getDaysBetween, getWeekDates } from '../../lib/time';

/** The selected week. `offset` is 0 for the current one and -1 for the one before. */
export function useWeek(initialDate) {
  const today = useFormat().getToday();
  const firstWeekday = useCompany().first_weekday;
  const [date, setDate] = useState(initialDate ?? today);
  const dates = getWeekDates(date, firstWeekday);

  return {
    range: { fromDate: dates[0], toDate: dates.at(-1) },
    offset: getDaysBetween(getWeekDates(today, firstWeekday)[0], dates[0]) / DAYS_PER_WEEK,
    moveBy: (weekCount) => setDate(addDaysToDate(date, weekCount * DAYS_PER_WEEK)),
  };
}
