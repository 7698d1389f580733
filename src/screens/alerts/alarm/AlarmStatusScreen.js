import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, IconTile, Screen, Stack, Text } from '../../../components';

import { AlarmSteps } from './AlarmSteps';
import { EmergencyCallButton } from './EmergencyCallButton';
import { PositionBanner } from './PositionBanner';
import { useAlarmStatus } from './useAlarmStatus';

const ICON_BY_STAGE = {
  unsent: 'cloud-offline',
  failed: 'close-circle',
  sent: 'radio',
  acknowledged: 'shield-checkmark',
  closed: 'checkmark-done',
};

function StageCard({ status: { stage, alarm, isAnswered } }) {
  const { t } = useTranslation();
  const name = alarm?.acknowledged_by_name;
  return (
    <Card variant={isAnswered ? 'hero' : 'alarm'} accessible role="alert" aria-live="assertive">
      <Stack align="center">
        <IconTile icon={ICON_BY_STAGE[stage]} tone="inverse" size="xl" isRound />
        <Text variant="display" color="onAlarm" align="center">
          {t(`alerts.stages.${stage}.title`, { name })}
        </Text>
        <Text color="onAlarm" align="center">
          {t(`alerts.stages.${stage}.message`)}
        </Text>
      </Stack>
    </Card>
  );
}

function AlarmActions({ status }) {
  const { t } = useTranslation();
  const { stage, shouldCall, falseAlarmState } = status;
  const canReportFalseAlarm = !falseAlarmState && stage !== 'closed' && stage !== 'failed';
  return (
    <>
      <EmergencyCallButton
        variant={shouldCall ? 'alarm' : 'secondary'}
        size={shouldCall ? 'large' : 'medium'}
      />
      {canReportFalseAlarm && (
        <Button
          variant="plain"
          label={t('alerts.falseAlarm.action')}
          onPress={status.reportFalseAlarm}
        />
      )}
    </>
  );
}

export function AlarmStatusScreen({ route }) {
  const { t } = useTranslation();
  const status = useAlarmStatus(route.params.alarmId);
  const { stage, shouldCall, hasContact, falseAlarmState } = status;

  return (
    <Screen title={t('alerts.status.title')} footer={<AlarmActions status={status} />}>
      <StageCard status={status} />
      {shouldCall && (
        <Banner
          tone="danger"
          icon="call"
          message={
            hasContact ? t('alerts.status.callNow') : t('alerts.status.callEmergencyServices')
          }
        />
      )}
      {falseAlarmState && (
        <Banner
          tone={falseAlarmState === 'sent' ? 'success' : 'warning'}
          message={t(`alerts.falseAlarm.states.${falseAlarmState}`)}
        />
      )}
      <AlarmSteps status={status} />
      {stage !== 'closed' && stage !== 'failed' && <PositionBanner />}
    </Screen>
  );
}
