import { useState } from 'react';

import { useGetTimesheetOverviewQuery } from '../../api/generated/endpoints';
import { matchesSearch } from '../../lib/text';

import { useWeek } from './useWeek';

const MAX_ROWS_WITHOUT_SEARCH = 12;

export function useTimesheets() {
  const week = useWeek();
  const [grouping, setGrouping] = useState('guards');
  const [searchText, setSearchText] = useState('');
  /** @type {['export' | 'approval' | null, Function]} */
  const [openSheet, setOpenSheet] = useState(null);
  const query = useGetTimesheetOverviewQuery(week.range);
  const overview = query.currentData;
  const allRows = overview?.[grouping] ?? [];

  return {
    week,
    // Another week's hours must not show under this week's dates while it loads.
    query: { ...query, data: overview },
    grouping,
    setGrouping,
    isSearchable: allRows.length > MAX_ROWS_WITHOUT_SEARCH || searchText !== '',
    searchText,
    setSearchText,
    rows: allRows.filter((row) =>
      matchesSearch(
        searchText,
        row.guard_name,
        row.employee_number,
        row.site_name,
        row.client_name,
      ),
    ),
    canApprove: week.offset < 0 && overview?.is_locked === false && allRows.length > 0,
    openSheet,
    setOpenSheet,
  };
}
