import { useTranslation } from 'react-i18next';

import { useGetOwnAlarmQuery } from '../../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useOfflineSnapshot } from '../../../hooks/useOfflineSnapshot';
import { useOutbox } from '../../../hooks/useOutbox';
import { useRecordFieldItem } from '../../../hooks/useRecordFieldItem';
import { getAlarmStage } from '../../../lib/alarmStage';
import { SECOND_MS, toEpochMs } from '../../../lib/time';

const POLLING_INTERVAL_MS = 3 * SECOND_MS;
const CALL_PROMPT_DELAY_MS = 30 * SECOND_MS;

function useServerAlarm(alarmId, item, snapshot) {
  const { currentData } = useGetOwnAlarmQuery(
    { alertId: alarmId },
    { skip: Boolean(item) && item.state !== 'applied', pollingInterval: POLLING_INTERVAL_MS },
  );
  const storedAlarm = snapshot?.alerts.open_alarm;
  return currentData ?? (storedAlarm?.id === alarmId ? storedAlarm : undefined);
}

function getFalseAlarmState(alarmId, alarm, items) {
  const report = items.findLast(
    ({ type, payload }) => type === 'false_alarm' && payload.alert_id === alarmId,
  );
  if (alarm?.false_alarm_at || report?.state === 'applied') return 'sent';
  return report?.state === 'pending' ? 'unsent' : null;
}

export function useAlarmStatus(alarmId) {
  const { t } = useTranslation();
  const recordItem = useRecordFieldItem();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const currentTime = useCurrentTime(SECOND_MS);
  const { items } = useOutbox();
  const { data: snapshot } = useOfflineSnapshot();
  const item = items.find(({ id }) => id === alarmId);
  const alarm = useServerAlarm(alarmId, item, snapshot);

  const stage = getAlarmStage(item, alarm);
  const raisedAt = item?.payload.occurred_at ?? alarm?.occurred_at;
  const isAnswered = stage === 'acknowledged' || stage === 'closed';
  const hasWaitedTooLong =
    Boolean(raisedAt) && currentTime - toEpochMs(raisedAt) >= CALL_PROMPT_DELAY_MS;

  async function reportFalseAlarm() {
    const isConfirmed = await confirm({
      title: t('alerts.falseAlarm.confirmTitle'),
      message: t('alerts.falseAlarm.confirmMessage'),
      confirmLabel: t('alerts.falseAlarm.confirm'),
    });
    if (isConfirmed) await runAction(() => recordItem('false_alarm', { alert_id: alarmId }));
  }

  return {
    stage,
    alarm,
    raisedAt,
    isAnswered,
    shouldCall: stage === 'failed' || (!isAnswered && hasWaitedTooLong),
    hasContact: Boolean(snapshot?.alerts.emergency_contact),
    falseAlarmState: getFalseAlarmState(alarmId, alarm, items),
    reportFalseAlarm,
  };
}
