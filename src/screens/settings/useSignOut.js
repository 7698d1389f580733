import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';
import { useOutbox } from '../../hooks/useOutbox';
import { useSession } from '../../hooks/useSession';

export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { pendingCount } = useOutbox();

  return async function confirmAndSignOut() {
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message:
        pendingCount > 0
          ? t('settings.signOut.pendingItems', { count: pendingCount })
          : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) await signOut();
  };
}
