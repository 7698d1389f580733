import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Banner } from '../../components';
import { useServices } from '../../hooks/useServices';

/** Leads to the system settings while they block notifications. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications, linking } = useServices();
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    async function readPermission() {
      setIsBlocked((await notifications.getPermission()) !== 'granted');
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications]);

  if (!isBlocked) return null;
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
