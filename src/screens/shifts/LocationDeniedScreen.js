import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionActions, PermissionDenied, Screen } from '../../components';
import { useForegroundValue } from '../../hooks/useForegroundValue';
import { useServices } from '../../hooks/useServices';

export function LocationDeniedScreen({ navigation }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const permission = useForegroundValue(location.getPermission);

  useEffect(() => {
    if (permission === 'granted') navigation.goBack();
  }, [permission, navigation]);

  return (
    <Screen
      isModal
      title={t('shifts.actions.checkIn')}
      footer={<PermissionActions onDismiss={() => navigation.goBack()} />}
    >
      <PermissionDenied
        icon="location-outline"
        title={t('shifts.locationDenied.title')}
        message={t('shifts.locationDenied.message')}
      />
    </Screen>
  );
}
