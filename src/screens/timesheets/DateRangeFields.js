import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Row } from '../../components';

/** The fields `from_date` and `to_date`. */
export function DateRangeFields() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [fromDate, toDate] = useWatch({ name: ['from_date', 'to_date'] });
  return (
    <Row align="flex-start">
      <DateField
        flex
        name="from_date"
        label={t('timesheets.firstDay')}
        onChange={(date) => toDate < date && setValue('to_date', date)}
      />
      <DateField flex name="to_date" label={t('timesheets.lastDay')} minimumValue={fromDate} />
    </Row>
  );
}
