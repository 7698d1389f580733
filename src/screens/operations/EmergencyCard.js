import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, Row, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';
import { AgeText } from '../alerts/AgeText';
import { getAlertTitle, getFollowUp, getSiteLabel } from '../alerts/alertPresentation';
import { CallButton } from '../alerts/CallButton';
import { useAcknowledgeAlert } from '../alerts/useAcknowledgeAlert';

export function EmergencyCard({ alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const acknowledgeAlert = useAcknowledgeAlert();
  const isOpen = alert.status === 'open';
  const progress = joinDetails(
    !isOpen && t('operations.acknowledgedBy', { name: alert.acknowledged_by_name }),
    getFollowUp(t, alert, formatTime),
  );

  function openAlert() {
    navigation.navigate('AlertDetail', { alertId: alert.id });
  }

  return (
    <Card variant="alarm">
      <Row gap="md" accessible>
        <Icon name="alert-circle" size="xl" color="onAlarm" />
        <Stack gap="xxs" flex>
          <Text variant="heading" color="onAlarm">
            {getAlertTitle(t, alert)}
          </Text>
          <Text variant="caption" color="onAlarm">
            {getSiteLabel(t, alert)} · <AgeText instant={alert.occurred_at} />
          </Text>
          {progress ? (
            <Text variant="caption" weight="semibold" color="onAlarm">
              {progress}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <Row>
        <Button
          flex
          size="small"
          variant="onAlarm"
          label={isOpen ? t('alerts.acknowledge') : t('operations.openAlert')}
          onPress={isOpen ? () => acknowledgeAlert(alert) : openAlert}
        />
        <CallButton
          size="small"
          variant="onAlarmSecondary"
          name={alert.guard_name}
          phoneNumber={alert.guard_phone}
        />
      </Row>
    </Card>
  );
}
