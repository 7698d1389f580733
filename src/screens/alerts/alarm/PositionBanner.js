import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { useForegroundValue } from '../../../hooks/useForegroundValue';
import { useServices } from '../../../hooks/useServices';

/** Says whether the supervisors get the guard's position. */
export function PositionBanner() {
  const { t } = useTranslation();
  const { location, linking } = useServices();
  const { isLive } = useConnection();
  const permission = useForegroundValue(location.getPermission);
  const [isJustGranted, setIsJustGranted] = useState(false);
  const hasPosition = useSelector((state) => state.position.position !== null);

  async function requestPermission() {
    if (permission === 'denied') await linking.openSettings();
    else setIsJustGranted((await location.requestPermission()) === 'granted');
  }

  if (permission && permission !== 'granted' && !isJustGranted) {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        message={t('alerts.position.off')}
        detail={t('alerts.position.offHint')}
        onPress={requestPermission}
      />
    );
  }
  if (!hasPosition || !isLive) {
    const message = hasPosition ? t('alerts.position.offline') : t('alerts.position.searching');
    return <Banner tone="neutral" icon="location-outline" message={message} />;
  }
  return <Banner icon="location" message={t('alerts.position.shared')} />;
}
