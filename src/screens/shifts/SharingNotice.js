import { useTranslation } from 'react-i18next';

import { useConnection } from '../../hooks/useConnection';
import { useForegroundValue } from '../../hooks/useForegroundValue';
import { useServices } from '../../hooks/useServices';

import { StatusLine } from './StatusLine';

/** Tells a guard on duty whether the control room gets their position. */
export function SharingNotice({ color }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { isOnline } = useConnection();
  const permission = useForegroundValue(location.getPermission);
  if (!permission) return null;
  if (permission === 'granted' && isOnline) {
    return <StatusLine icon="navigate" color={color} text={t('shifts.sharing.on')} />;
  }
  const text = permission === 'granted' ? t('shifts.sharing.offline') : t('shifts.sharing.off');
  return <StatusLine icon="navigate-outline" color={color} text={text} />;
}
