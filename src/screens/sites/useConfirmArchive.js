import { useTranslation } from 'react-i18next';

import { useConfirm, useRunAction } from '../../components';

/** Returns a function that archives a client or site after naming the shifts that it cancels. */
export function useConfirmArchive() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();

  return async function confirmArchive({ name, message, loadImpact, sendRequest }) {
    let shiftCount;
    const isLoaded = await runAction(async () => {
      shiftCount = (await loadImpact()).future_shift_count;
    });
    if (!isLoaded) return;

    const shiftMessage =
      shiftCount > 0
        ? t('sites.archive.cancelsShifts', { count: shiftCount })
        : t('sites.archive.noShifts');
    const isConfirmed = await confirm({
      title: t('sites.archive.title', { name }),
      message: `${shiftMessage} ${message}`,
      confirmLabel: t('sites.archive.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await runAction(sendRequest, { successMessage: t('sites.archive.done', { name }) });
  };
}
