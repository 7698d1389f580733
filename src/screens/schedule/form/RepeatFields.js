import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Field, Row, SwitchField, Text, Touchable } from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { useFormat } from '../../../hooks/useFormat';
import { addDaysToDate, getWeekDates, getWeekday } from '../../../lib/time';
import { useStyles } from '../../../theme';

import { createStyles } from './RepeatFields.styles';

function WeekdayToggle({ weekday, isChecked, onPress }) {
  const styles = useStyles(createStyles);
  const { formatWeekday } = useFormat();
  return (
    <Touchable
      role="checkbox"
      label={formatWeekday(weekday)}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.weekday, isChecked && styles.checkedWeekday]}
    >
      <Text variant="label" color={isChecked ? 'onPrimary' : 'text'} numberOfLines={1}>
        {formatWeekday(weekday, 'weekdayShort')}
      </Text>
    </Touchable>
  );
}

function WeekdaysField({ date }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'weekdays' });
  const weekdays = getWeekDates(date, useCompany().first_weekday).map(getWeekday);

  function toggleWeekday(weekday) {
    const others = field.value.filter((other) => other !== weekday);
    field.onChange(field.value.includes(weekday) ? others : [...others, weekday]);
  }

  return (
    <Field label={t('schedule.repeat.weekdays')} error={fieldState.error}>
      <Row gap="xxs">
        {weekdays.map((weekday) => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isChecked={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function RepeatFields({ values }) {
  const { t } = useTranslation();
  if (values.storedShift?.series_id) {
    return (
      <SwitchField
        name="appliesToFollowing"
        label={t('schedule.repeat.following')}
        hint={t('schedule.repeat.followingHint')}
      />
    );
  }
  return (
    <>
      <SwitchField name="isRepeated" label={t('schedule.repeat.title')} />
      {values.isRepeated && (
        <>
          <WeekdaysField date={values.date} />
          <DateField
            name="until_date"
            label={t('schedule.repeat.until')}
            minimumValue={addDaysToDate(values.date, 1)}
          />
        </>
      )}
    </>
  );
}
