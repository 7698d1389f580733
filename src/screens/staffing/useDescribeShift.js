import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';
import { getMinutesBetween } from '../../lib/time';

export function useDescribeShift() {
  const { formatDate, formatTimeRange, formatDuration } = useFormat();
  return {
    /** `22:00 – 06:00 · 8 h` */
    describeTimes: ({ start_at, end_at }) =>
      joinDetails(
        formatTimeRange(start_at, end_at),
        formatDuration(getMinutesBetween(start_at, end_at)),
      ),
    /** `Linden Clinic`, and on a second line `Mon 11 Jan · 22:00 – 06:00` */
    describeShift: ({ site_name, start_at, end_at }) =>
      `${site_name}\n${joinDetails(formatDate(start_at), formatTimeRange(start_at, end_at))}`,
  };
}
