import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Field, FilterChip, Row, SwitchField } from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { useFormat } from '../../../hooks/useFormat';
import { addDaysToDate, getWeekDates, getWeekday } from '../../../lib/time';

function WeekdaysField({ date }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const { field, fieldState } = useController({ name: 'weekdays' });
  const weekdays = getWeekDates(date, useCompany().first_weekday).map(getWeekday);

  function toggleWeekday(weekday) {
    const others = field.value.filter((other) => other !== weekday);
    field.onChange(field.value.includes(weekday) ? others : [...others, weekday]);
  }

  return (
    <Field label={t('schedule.repeat.weekdays')} error={fieldState.error}>
      <Row gap="xs" wrap>
        {weekdays.map((weekday) => (
          <FilterChip
            key={weekday}
            label={formatWeekday(weekday, 'weekdayShort')}
            isSelected={field.value.includes(weekday)}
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
