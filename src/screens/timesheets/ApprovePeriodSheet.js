import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useApprovePayPeriodMutation } from '../../api/generated/endpoints';
import { Banner, FormSheet, useAppForm, useToast } from '../../components';
import { requiredChoice } from '../../lib/validation';

import { DateRangeFields } from './DateRangeFields';

const schema = object({ from_date: requiredChoice(), to_date: requiredChoice() });

/** @param {{ range: { fromDate: string, toDate: string }, onClose: () => void }} props */
export function ApprovePeriodSheet({ range, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [approvePeriod] = useApprovePayPeriodMutation();
  const form = useAppForm({
    schema,
    shouldConfirmDiscard: false,
    defaultValues: { from_date: range.fromDate, to_date: range.toDate },
    async onSubmit(body) {
      await approvePeriod({ body }).unwrap();
      onClose();
      showToast(t('timesheets.periods.approved'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('timesheets.periods.approve')}
      submitLabel={t('timesheets.periods.submit')}
      onClose={onClose}
    >
      <DateRangeFields />
      <Banner
        icon="lock-closed-outline"
        message={t('timesheets.periods.lockNotice')}
        detail={t('timesheets.periods.lockDetail')}
      />
    </FormSheet>
  );
}
