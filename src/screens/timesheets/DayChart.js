import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Row, Stack, Text } from '../../components';
import { joinDetails } from '../../lib/text';
import { useStyles } from '../../theme';
import { APPEARANCE_BY_TYPE } from '../leave/appearance';

import { createStyles } from './DayChart.styles';
import { useTimesheetFormat } from './useTimesheetFormat';

const MIN_SCALE_MINUTES = 8 * 60;

function DayColumn({ day, scaleMinutes }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatDuration, formatHourCount, getToday } = useTimesheetFormat();
  const getHeight = (minutes) => ({ height: `${(100 * minutes) / scaleMinutes}%` });
  const label = joinDetails(
    formatDate(day.date, 'long'),
    `${t('timesheets.worked')} ${formatDuration(day.worked_minutes)}`,
    `${t('timesheets.planned')} ${formatDuration(day.planned_minutes)}`,
    day.leave_type && t(`leave.types.${day.leave_type}`),
  );

  return (
    <Stack gap="xs" align="center" flex accessible role="img" aria-label={label}>
      <Text variant="label" color={day.worked_minutes > 0 ? 'text' : 'muted'} numberOfLines={1}>
        {day.worked_minutes > 0 ? formatHourCount(day.worked_minutes) : '–'}
      </Text>
      <View style={styles.column}>
        <View style={[styles.bar, styles.planned, getHeight(day.planned_minutes)]} />
        <View style={[styles.bar, styles.worked, getHeight(day.worked_minutes)]} />
        {day.leave_type && <Icon name={APPEARANCE_BY_TYPE[day.leave_type].icon} color="accent" />}
      </View>
      <Text variant="label" color={day.date === getToday() ? 'primary' : 'muted'} numberOfLines={1}>
        {formatDate(day.date, 'weekdayShort')}
      </Text>
    </Stack>
  );
}

function LegendItem({ kind }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row gap="xs">
      <View style={[styles.swatch, styles[kind]]} />
      <Text variant="caption" color="muted">
        {t(`timesheets.chart.${kind}`)}
      </Text>
    </Row>
  );
}

/** Worked against planned hours. A night shift counts towards both of its days. */
export function DayChart({ days, breakMinutes }) {
  const { t } = useTranslation();
  const { formatDuration } = useTimesheetFormat();
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.flatMap((day) => [day.planned_minutes, day.worked_minutes]),
  );
  return (
    <Card>
      <Row gap="none">
        {days.map((day) => (
          <DayColumn key={day.date} day={day} scaleMinutes={scaleMinutes} />
        ))}
      </Row>
      <Row justify="space-between" wrap>
        <Row gap="md">
          <LegendItem kind="worked" />
          <LegendItem kind="planned" />
        </Row>
        {breakMinutes > 0 && (
          <Text variant="caption" color="muted">
            {t('timesheets.breakTotal', { duration: formatDuration(breakMinutes) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}
