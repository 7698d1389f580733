import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { usePermission } from '../../../hooks/usePermission';

/** Says whether the supervisors get the guard's position. */
export function PositionBanner() {
  const { t } = useTranslation();
  const { isLive } = useConnection();
  const permission = usePermission('location');
  const hasPosition = useSelector((state) => state.position.position !== null);

  if (permission.status && permission.status !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        message={t('alerts.position.off')}
        detail={t('alerts.position.offHint')}
        onPress={permission.ask}
      />
    );
  }
  if (!hasPosition || !isLive) {
    const message = hasPosition ? t('alerts.position.offline') : t('alerts.position.searching');
    return <Banner tone="neutral" icon="location-outline" message={message} />;
  }
  return <Banner icon="location" message={t('alerts.position.shared')} />;
}
