import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row } from '../Layout';

import { DateField } from './dateTimeFields';

/** The fields `from_date` and `to_date`. A later `from_date` moves `to_date` along. */
export function DateRangeFields({ minimumDate }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [fromDate, toDate] = useWatch({ name: ['from_date', 'to_date'] });

  function extendToDate(date) {
    if (toDate < date) setValue('to_date', date, { shouldValidate: true });
  }

  return (
    <Row align="flex-start">
      <DateField
        flex
        name="from_date"
        label={t('common.firstDay')}
        minimumValue={minimumDate}
        onChange={extendToDate}
      />
      <DateField
        flex
        name="to_date"
        label={t('common.lastDay')}
        minimumValue={fromDate || minimumDate}
      />
    </Row>
  );
}
