import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReopenPayPeriodMutation } from '../../api/generated/endpoints';
import { useToast } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { addDaysToDate, DAYS_PER_WEEK } from '../../lib/time';

import { useWeek } from './useWeek';

export function usePayPeriods() {
  const { t } = useTranslation();
  const showToast = useToast();
  const lastWeek = useWeek(addDaysToDate(useFormat().getToday(), -DAYS_PER_WEEK));
  const query = usePagedQuery('listPayPeriods');
  const [reopenPeriod] = useReopenPayPeriodMutation();
  const [isApproving, setIsApproving] = useState(false);
  const [periodToReopen, setPeriodToReopen] = useState(null);

  async function reopenSelectedPeriod(reason) {
    await reopenPeriod({ payPeriodId: periodToReopen.id, body: { reason } }).unwrap();
    showToast(t('timesheets.periods.reopened'));
  }

  return {
    query,
    defaultRange: lastWeek.range,
    isApproving,
    setIsApproving,
    periodToReopen,
    setPeriodToReopen,
    reopenSelectedPeriod,
  };
}
