import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DateField, FormSheet, Row, SegmentedField, TimeField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

import { useAvailabilityForm } from './useAvailabilityForm';

function HourFields() {
  const { t } = useTranslation();
  const [mode, startTime, endTime] = useWatch({ name: ['mode', 'start_time', 'end_time'] });
  if (mode !== 'hours') return null;
  return (
    <Row gap="md" align="flex-start">
      <TimeField flex name="start_time" label={t('staffing.availability.from')} />
      <TimeField
        flex
        name="end_time"
        label={t('staffing.availability.until')}
        hint={endTime <= startTime ? t('staffing.availability.nextDay') : undefined}
      />
    </Row>
  );
}

export function AvailabilitySheet({ userId, day, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday, getToday } = useFormat();
  const { form, isWeekday, removeDate } = useAvailabilityForm({ userId, day, onClose });
  const modeOptions = ['allDay', 'hours', 'unavailable'].map((value) => ({
    value,
    label: t(`staffing.availability.modes.${value}`),
  }));
  const dateTitle = day.date ? formatDate(day.date, 'long') : t('staffing.availability.addDate');

  return (
    <FormSheet
      form={form}
      title={isWeekday ? formatWeekday(day.weekday) : dateTitle}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {!isWeekday && !day.date && (
        <DateField name="date" label={t('staffing.availability.date')} minimumValue={getToday()} />
      )}
      <SegmentedField name="mode" label={t('staffing.availability.title')} options={modeOptions} />
      <HourFields />
      {day.date && (
        <Button
          variant="danger"
          size="small"
          label={t('staffing.availability.remove')}
          onPress={removeDate}
        />
      )}
    </FormSheet>
  );
}
