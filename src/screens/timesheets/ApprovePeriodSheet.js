import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useApprovePayPeriodMutation } from '../../api/generated/endpoints';
import { Banner, Button, DateRangeFields, FormSheet, useAppForm, useToast } from '../../components';
import { requiredChoice } from '../../lib/validation';

const schema = object({ from_date: requiredChoice(), to_date: requiredChoice() });

/** @param {{ range: { fromDate: string, toDate: string }, onClose: () => void }} props */
export function ApprovePeriodSheet({ range, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [approvePeriod, { error }] = useApprovePayPeriodMutation();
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

  function openReviewQueue() {
    onClose();
    navigation.navigate('ReviewQueue');
  }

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
      {error?.code === 'period_unresolved' && (
        <Button
          variant="secondary"
          icon="flag-outline"
          label={t('timesheets.periods.openReviewQueue')}
          onPress={openReviewQueue}
        />
      )}
    </FormSheet>
  );
}
