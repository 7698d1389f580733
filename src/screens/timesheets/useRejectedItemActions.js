import { useTranslation } from 'react-i18next';

import {
  useApplyRejectedItemsMutation,
  useDismissRejectedItemsMutation,
} from '../../api/generated/endpoints';
import { useConfirm, useRunAction, useToast } from '../../components';

const MAX_IDS_PER_REQUEST = 500;

const createArgs = (items) => ({
  body: { ids: items.slice(0, MAX_IDS_PER_REQUEST).map((item) => item.id) },
});

export function useRejectedItemActions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showToast = useToast();
  const [sendApplication] = useApplyRejectedItemsMutation();
  const [sendDismissal] = useDismissRejectedItemsMutation();

  async function applyAndReport(items) {
    const { applied_count: count, failures } = await sendApplication(createArgs(items)).unwrap();
    if (failures.length === 0) {
      showToast(t('timesheets.rejected.applied', { count }));
    } else {
      const values = { count: failures.length, message: failures[0].message };
      showToast(t('timesheets.rejected.failed', values), { tone: 'danger' });
    }
  }

  async function confirmAndDismiss(items) {
    const count = items.length;
    const isConfirmed = await confirm({
      title: t('timesheets.rejected.dismissTitle', { count }),
      message: t('timesheets.rejected.dismissMessage'),
      confirmLabel: t('timesheets.rejected.dismiss'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => sendDismissal(createArgs(items)).unwrap(), {
      successMessage: t('timesheets.rejected.dismissed', { count }),
    });
  }

  return {
    applyItems: (items) => runAction(() => applyAndReport(items)),
    dismissItems: confirmAndDismiss,
  };
}
