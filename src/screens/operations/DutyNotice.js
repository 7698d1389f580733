import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useConnection } from '../../hooks/useConnection';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Warns while guards are out and no on-duty supervisor would hear an alarm. */
export function DutyNotice({ liveOps, onPress }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { isLive } = useConnection();
  // The response can predate this phone's own socket.
  const isWatched = liveOps.is_supervisor_connected || (user.on_duty && isLive);

  if (!isWatched && liveOps.guards.length > 0) {
    return (
      <Banner
        tone="warning"
        message={t('operations.duty.nobodyConnected')}
        detail={user.on_duty ? undefined : t('operations.duty.goOnDuty')}
        onPress={onPress}
      />
    );
  }
  if (user.role === 'supervisor' && !user.on_duty) {
    return (
      <Banner
        tone="neutral"
        icon="moon-outline"
        message={t('operations.duty.offDuty')}
        detail={t('operations.duty.goOnDuty')}
        onPress={onPress}
      />
    );
  }
  return null;
}
