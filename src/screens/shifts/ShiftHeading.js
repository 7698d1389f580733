import { useTranslation } from 'react-i18next';

import { Row, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { isOvernight } from '../../lib/shiftWeeks';
import { joinDetails } from '../../lib/text';
import { getMinutesBetween } from '../../lib/time';
import { useTheme } from '../../theme';

import { ShiftStatusPill } from './ShiftStatusPill';

export function ShiftHeading({ shift, duty, currentTime }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { timeZone, formatDate, formatTimeRange, formatDuration } = useFormat();
  const { start_at: startAt, end_at: endAt } = shift;
  const dateText = isOvernight(shift, timeZone)
    ? t('shifts.detail.dateRange', { start: formatDate(startAt), end: formatDate(endAt) })
    : formatDate(startAt, 'long');

  return (
    <Stack gap="sm" style={{ paddingHorizontal: spacing.xs }}>
      <Row>
        <ShiftStatusPill shift={shift} duty={duty} currentTime={currentTime} />
      </Row>
      <Stack gap="none">
        <Text variant="display" isStruck={shift.status === 'cancelled'}>
          {formatTimeRange(startAt, endAt)}
        </Text>
        <Text color="muted">
          {joinDetails(dateText, formatDuration(getMinutesBetween(startAt, endAt)))}
        </Text>
      </Stack>
    </Stack>
  );
}
