import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';

/** Returns `describeConflict(conflict, guard)` for a result of `findConflict`. */
export function useDescribeConflict() {
  const { t } = useTranslation();
  const { formatTimeRange, formatDateRange } = useFormat();

  return function describeConflict({ shift, leave }, guard) {
    const [name] = guard.full_name.split(' ');
    return shift
      ? t('schedule.conflict.overlap', {
          name,
          time: formatTimeRange(shift.start_at, shift.end_at),
        })
      : t('schedule.conflict.leave', {
          name,
          dates: formatDateRange(leave.from_date, leave.to_date),
        });
  };
}
