import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useForegroundValue } from '../../hooks/useForegroundValue';
import { useServices } from '../../hooks/useServices';

/** Leads to the system settings while they block notifications. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications, linking } = useServices();
  const permission = useForegroundValue(notifications.getPermission);

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('notifications.blocked.title')}
      detail={t('notifications.blocked.message')}
      onPress={() => linking.openSettings()}
    />
  );
}
