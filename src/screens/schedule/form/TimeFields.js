import { useTranslation } from 'react-i18next';

import { DateField, Row, TimeField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { endsNextDay } from '../../../lib/schedule/formValues';
import { hasStarted } from '../../../lib/schedule/shifts';
import { joinDetails } from '../../../lib/text';
import { getMinutesBetween } from '../../../lib/time';

export function TimeFields({ values, times }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const isStartFixed = Boolean(values.storedShift) && hasStarted(values.storedShift);
  const minutes = Math.max(getMinutesBetween(times.start_at, times.end_at), 0);
  return (
    <>
      <DateField name="date" label={t('schedule.form.date')} isDisabled={isStartFixed} />
      <Row gap="md" align="flex-start">
        <TimeField
          name="start_time"
          label={t('schedule.form.start')}
          isDisabled={isStartFixed}
          flex
        />
        <TimeField
          name="end_time"
          label={t('schedule.form.end')}
          hint={joinDetails(
            formatDuration(minutes),
            endsNextDay(values) && t('schedule.form.nextDay'),
          )}
          flex
        />
      </Row>
    </>
  );
}
