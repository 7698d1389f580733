import { useTranslation } from 'react-i18next';

import {
  useGetOwnDeletionRequestQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionRequestMutation,
} from '../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../components';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const query = useGetOwnDeletionRequestQuery();
  const [createRequest] = useRequestDeletionMutation();
  const [deleteRequest] = useWithdrawDeletionRequestMutation();

  async function requestDeletion() {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => createRequest().unwrap(), {
        successMessage: t('settings.deletion.sent'),
      });
    }
  }

  function withdrawRequest() {
    return runAction(() => deleteRequest().unwrap(), {
      successMessage: t('settings.deletion.withdrawn'),
    });
  }

  return { query, requestDeletion, withdrawRequest };
}
