import { useTranslation } from 'react-i18next';

import { Button, useRunAction } from '../../components';
import { useServices } from '../../hooks/useServices';

/** Renders nothing without `phoneNumber`. Further props go to the Button. */
export function CallButton({ phoneNumber, name, ...buttonProps }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const runAction = useRunAction();
  if (!phoneNumber) return null;

  return (
    <Button
      icon="call"
      label={t('alerts.call')}
      accessibilityLabel={name && t('alerts.callPerson', { name })}
      onPress={() => runAction(() => linking.callPhoneNumber(phoneNumber))}
      {...buttonProps}
    />
  );
}
