import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardHeading,
  DateField,
  DateTile,
  Field,
  IconButton,
  Row,
  TimeField,
} from '../../components';

import { useTimesheetFormat } from './useTimesheetFormat';

/** Names the shift, then asks for its check-in and check-out. */
export function EntryTimeFields({ shift, isOpen }) {
  const { t } = useTranslation();
  const { formatSpan, formatTime } = useTimesheetFormat();
  return (
    <>
      <Card>
        <CardHeading
          leading={<DateTile date={shift.start_at} />}
          title={shift.site_name}
          subtitle={t('timesheets.plannedTimes', {
            times: formatSpan(shift.start_at, shift.end_at),
          })}
        />
      </Card>
      <Row align="flex-start">
        <DateField flex name="check_in_date" label={t('timesheets.form.checkInDate')} />
        <TimeField flex name="check_in_time" label={t('timesheets.form.checkInTime')} />
      </Row>
      <Row align="flex-start">
        <DateField flex name="check_out_date" label={t('timesheets.form.checkOutDate')} />
        <TimeField
          flex
          name="check_out_time"
          label={t('timesheets.form.checkOutTime')}
          initialValue={formatTime(shift.end_at)}
          placeholder={isOpen ? t('timesheets.form.stillOpen') : undefined}
        />
      </Row>
    </>
  );
}

export function BreakFields() {
  const { t } = useTranslation();
  const { errors } = useFormState({ name: 'breaks' });
  const { fields, append, remove } = useFieldArray({ name: 'breaks' });
  return (
    <Field error={errors.breaks}>
      {fields.map((field, index) => (
        <Row key={field.id} align="flex-end">
          <TimeField
            flex
            name={`breaks.${index}.start_time`}
            label={t('timesheets.form.breakStart')}
          />
          <TimeField flex name={`breaks.${index}.end_time`} label={t('timesheets.form.breakEnd')} />
          <IconButton
            variant="plain"
            icon="trash-outline"
            color="danger"
            label={t('timesheets.form.removeBreak')}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <Button
        size="small"
        variant="secondary"
        icon="add"
        label={t('timesheets.form.addBreak')}
        onPress={() => append({ start_time: '', end_time: '' })}
      />
    </Field>
  );
}
