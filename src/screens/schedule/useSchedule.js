import { useMemo, useState } from 'react';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormat } from '../../hooks/useFormat';
import { filterSchedule, NO_FILTERS, summarizeWeek } from '../../lib/schedule/shifts';
import { addDaysToDate, DAYS_PER_WEEK, MINUTE_MS } from '../../lib/time';

import { useShiftDrops } from './useShiftDrops';
import { useWeekSchedule } from './useWeekSchedule';

export function useSchedule() {
  const { getToday } = useFormat();
  const currentTime = useCurrentTime(MINUTE_MS);
  const [view, setView] = useState('week');
  const [date, setDate] = useState(getToday);
  const [filters, setFilters] = useState(NO_FILTERS);
  const { week, query } = useWeekSchedule(date);
  const { schedule, dropHandlers } = useShiftDrops(query.currentData, week.dates[0]);

  const visibleSchedule = useMemo(
    () => schedule && filterSchedule(schedule, filters),
    [schedule, filters],
  );
  const summary = useMemo(
    () => summarizeWeek(visibleSchedule?.shifts ?? [], week, currentTime),
    [visibleSchedule, week, currentTime],
  );

  function openDay(newDate) {
    setDate(newDate);
    setView('day');
  }

  return {
    view,
    setView,
    date,
    setDate,
    openDay,
    moveByWeeks: (weekCount) => setDate(addDaysToDate(date, weekCount * DAYS_PER_WEEK)),
    week,
    filters,
    setFilters,
    query,
    schedule,
    visibleSchedule,
    summary,
    dropHandlers,
  };
}
