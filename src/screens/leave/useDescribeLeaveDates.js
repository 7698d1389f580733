import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { countLeaveDays } from '../../lib/leave';
import { joinDetails } from '../../lib/text';

/** Returns a function that gives `25 – 29 January · 5 days`, with the year if it is another one. */
export function useDescribeLeaveDates() {
  const { t } = useTranslation();
  const { formatDateRange, getToday } = useFormat();

  return function describeLeaveDates(request) {
    const range = formatDateRange(request.from_date, request.to_date);
    const year = request.to_date.slice(0, 4);
    return joinDetails(
      getToday().startsWith(year) ? range : `${range} ${year}`,
      t('leave.dayCount', { count: countLeaveDays(request) }),
    );
  };
}
