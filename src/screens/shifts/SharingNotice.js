import { useTranslation } from 'react-i18next';

import { useForegroundValue } from '../../hooks/useForegroundValue';
import { useServices } from '../../hooks/useServices';

import { StatusLine } from './StatusLine';

/** Tells a guard on duty whether the control room gets their position. */
export function SharingNotice({ color }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const permission = useForegroundValue(location.getPermission);
  if (!permission) return null;
  return permission === 'granted' ? (
    <StatusLine icon="navigate" color={color} text={t('shifts.sharing.on')} />
  ) : (
    <StatusLine icon="navigate-outline" color={color} text={t('shifts.sharing.off')} />
  );
}
