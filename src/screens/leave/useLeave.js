import { useTranslation } from 'react-i18next';

import { useWithdrawLeaveRequestMutation } from '../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getLeaveSection, sortLeaveRequests } from '../../lib/leave';

import { useDescribeLeaveDates } from './useDescribeLeaveDates';

export function useLeave() {
  const { t } = useTranslation();
  const today = useFormat().getToday();
  const describeLeaveDates = useDescribeLeaveDates();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const query = usePagedQuery('listLeaveRequests', {}, { loadAll: true });
  const [withdrawRequest] = useWithdrawLeaveRequestMutation();
  const requests = sortLeaveRequests(query.items, today);

  async function confirmAndWithdraw(request) {
    const isConfirmed = await confirm({
      title: t('leave.withdraw.title'),
      message: describeLeaveDates(request),
      confirmLabel: t('leave.withdraw.confirm'),
      cancelLabel: t('leave.withdraw.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => withdrawRequest({ leaveRequestId: request.id }).unwrap(), {
      successMessage: t('leave.withdraw.done'),
    });
  }

  return {
    query,
    requests,
    nextLeave: requests.find((request) => getLeaveSection(request, today) === 'upcoming'),
    getSectionTitle: (request) => t(`leave.sections.${getLeaveSection(request, today)}`),
    withdraw: confirmAndWithdraw,
  };
}
