import { useTranslation } from 'react-i18next';

import { useOfflineSnapshot } from '../../../hooks/useOfflineSnapshot';
import { CallButton } from '../CallButton';

/** Calls the control room, or else a supervisor or admin. Further props go to the Button. */
export function EmergencyCallButton(buttonProps) {
  const { t } = useTranslation();
  const contact = useOfflineSnapshot().data?.alerts.emergency_contact;
  const name = contact?.full_name;
  return (
    <CallButton
      phoneNumber={contact?.phone}
      label={name ? t('alerts.callPerson', { name }) : t('alerts.callControlRoom')}
      {...buttonProps}
    />
  );
}
