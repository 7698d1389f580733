import { useTranslation } from 'react-i18next';

import { useUpdateAlertMutation } from '../../api/generated/endpoints';
import { useRunAction, useToast } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns `acknowledgeAlert(alert)`, which resolves to whether it succeeded. */
export function useAcknowledgeAlert() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const runAction = useRunAction();
  const showToast = useToast();
  const [updateAlert] = useUpdateAlertMutation();

  return (alert) =>
    runAction(async () => {
      const body = { status: 'acknowledged' };
      const result = await updateAlert({ alertId: alert.id, body }).unwrap();
      const name = result.acknowledged_by_name;
      const wasOtherFirst = name && result.acknowledged_by !== user.id;
      showToast(
        wasOtherFirst ? t('alerts.acknowledgedFirst', { name }) : t('alerts.acknowledgedToast'),
      );
    });
}
