import { useTranslation } from 'react-i18next';

import {
  useLazyGetDeactivationImpactQuery,
  useResendInvitationMutation,
  useUpdateUserMutation,
} from '../../api/generated/endpoints';
import { useConfirm, useRunAction, useToast } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function useAccountActions(user) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showToast = useToast();
  const [updateUser] = useUpdateUserMutation();
  const [sendInvitation] = useResendInvitationMutation();
  const [getDeactivationImpact] = useLazyGetDeactivationImpactQuery();
  const userId = user.id;
  const name = user.full_name;

  function describeImpact({
    future_shift_count: count,
    checked_in_at: checkedInAt,
    last_sync_at: lastSyncAt,
  }) {
    const paragraphs = [
      t('staff.deactivate.message'),
      count > 0 && t('staff.deactivate.futureShifts', { count }),
      checkedInAt && t('staff.deactivate.openTimeEntry', { time: formatDateTime(checkedInAt) }),
      lastSyncAt && t('staff.deactivate.lastSync', { time: formatDateTime(lastSyncAt) }),
    ];
    return paragraphs.filter(Boolean).join('\n\n');
  }

  async function confirmAndDeactivate() {
    const impact = await getDeactivationImpact({ userId }).unwrap();
    const isConfirmed = await confirm({
      title: t('staff.deactivate.title', { name }),
      message: describeImpact(impact),
      confirmLabel: t('staff.deactivate.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateUser({ userId, body: { active: false } }).unwrap();
    showToast(t('staff.deactivate.done', { name }));
  }

  return {
    deactivateUser: () => runAction(confirmAndDeactivate),
    reactivateUser: () =>
      runAction(() => updateUser({ userId, body: { active: true } }).unwrap(), {
        successMessage: t('staff.reactivated', { name }),
      }),
    resendInvitation: () =>
      runAction(() => sendInvitation({ userId }).unwrap(), {
        successMessage: t('staff.invite.sent', { email: user.email }),
      }),
  };
}
