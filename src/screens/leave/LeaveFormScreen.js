import { useTranslation } from 'react-i18next';

import {
  Banner,
  DateRangeFields,
  Form,
  Screen,
  SegmentedField,
  SubmitButton,
  TextField,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { APPEARANCE_BY_TYPE } from './appearance';
import { useDescribeLeaveDates } from './useDescribeLeaveDates';
import { useLeaveForm } from './useLeaveForm';

export function LeaveFormScreen() {
  const { t } = useTranslation();
  const today = useFormat().getToday();
  const describeLeaveDates = useDescribeLeaveDates();
  const { form, fromDate, toDate } = useLeaveForm();
  const typeOptions = Object.keys(APPEARANCE_BY_TYPE).map((value) => ({
    value,
    label: t(`leave.types.${value}`),
  }));

  return (
    <Screen
      isModal
      title={t('leave.request')}
      footer={<SubmitButton form={form} label={t('leave.form.submit')} />}
    >
      <Form form={form}>
        <SegmentedField name="type" label={t('leave.form.type')} options={typeOptions} />
        <DateRangeFields minimumDate={today} />
        {fromDate && fromDate <= toDate ? (
          <Banner
            icon="calendar-outline"
            message={describeLeaveDates({ from_date: fromDate, to_date: toDate })}
            detail={t('leave.form.datesHint')}
          />
        ) : null}
        <TextField name="reason" label={t('leave.optionalReason')} multiline />
      </Form>
    </Screen>
  );
}
