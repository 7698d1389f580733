import { useTranslation } from 'react-i18next';

import { IconButton, Row, SegmentedControl, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useStyles } from '../../theme';

import { createStyles } from './ScheduleToolbar.styles';

function DayButton({ date, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { formatDate, getToday } = useFormat();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      label={formatDate(date, 'long')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, date === getToday() && styles.today, isSelected && styles.selectedDay]}
    >
      <Text variant="label" weight="regular" color={color} numberOfLines={1}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="headline" weight="bold" color={color}>
        {formatDate(date, 'day')}
      </Text>
    </Touchable>
  );
}

export function ScheduleToolbar({ state: { view, setView, date, setDate, week, moveByWeeks } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <>
      <Row gap="none" style={styles.navigation}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('schedule.previousWeek')}
          onPress={() => moveByWeeks(-1)}
        />
        <SegmentedControl
          label={t('schedule.view')}
          options={[
            { value: 'week', label: t('schedule.week') },
            { value: 'day', label: t('schedule.day') },
          ]}
          value={view}
          onChange={setView}
          style={styles.segments}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('schedule.nextWeek')}
          onPress={() => moveByWeeks(1)}
        />
      </Row>
      {view === 'day' && (
        <Row gap="xxs" role="radiogroup" aria-label={t('schedule.day')}>
          {week.dates.map((weekDate) => (
            <DayButton
              key={weekDate}
              date={weekDate}
              isSelected={weekDate === date}
              onPress={() => setDate(weekDate)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
