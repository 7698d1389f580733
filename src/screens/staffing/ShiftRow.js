import { DateTile, ListItem } from '../../components';

import { useDescribeShift } from './useDescribeShift';

/** Further props go to ListItem. */
export function ShiftRow({ shift, tone, ...itemProps }) {
  const { describeTimes } = useDescribeShift();
  return (
    <ListItem
      leading={<DateTile date={shift.start_at} tone={tone} />}
      title={shift.site_name}
      subtitle={describeTimes(shift)}
      {...itemProps}
    />
  );
}
