import { useTranslation } from 'react-i18next';

import { ListItem, Pill, Row, Stack, Text } from '../../components';

import { useTimesheetFormat } from './useTimesheetFormat';

/** The week of a guard or of a site. Further props go to ListItem. */
export function TotalsRow({ totals, ...itemProps }) {
  const { t } = useTranslation();
  const { formatHours } = useTimesheetFormat();
  const pills = [
    totals.unresolved_count > 0 && {
      tone: 'warning',
      label: t('timesheets.notCounted', { count: totals.unresolved_count }),
    },
    totals.overtime_minutes > 0 && {
      tone: 'primary',
      label: t('timesheets.overtimeHours', { hours: formatHours(totals.overtime_minutes) }),
    },
    totals.leave_day_count > 0 && {
      tone: 'accent',
      label: t('timesheets.leaveDays', { count: totals.leave_day_count }),
    },
  ].filter(Boolean);

  return (
    <ListItem
      hasChevron={Boolean(itemProps.onPress)}
      trailing={
        <Stack gap="xxs" align="flex-end">
          <Text variant="headline">{formatHours(totals.worked_minutes)}</Text>
          <Text variant="caption" color="muted">
            {t('timesheets.ofPlanned', { hours: formatHours(totals.planned_minutes) })}
          </Text>
        </Stack>
      }
      {...itemProps}
    >
      {pills.length > 0 && (
        <Row gap="xs" wrap>
          {pills.map((pill) => (
            <Pill key={pill.tone} {...pill} />
          ))}
        </Row>
      )}
    </ListItem>
  );
}
