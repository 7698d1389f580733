import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListItem } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

function AlarmStep({ title, isDone, doneAt }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const doneText = doneAt ? formatTime(doneAt) : t('common.done');
  return (
    <ListItem
      title={title}
      titleColor={isDone ? 'text' : 'muted'}
      value={isDone ? doneText : t('alerts.steps.notYet')}
      leading={
        <IconTile
          icon={isDone ? 'checkmark' : 'ellipsis-horizontal'}
          tone={isDone ? 'success' : 'neutral'}
          size="sm"
          isRound
        />
      }
    />
  );
}

export function AlarmSteps({ status: { stage, alarm, raisedAt, isAnswered } }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <AlarmStep title={t('alerts.steps.raised')} isDone doneAt={raisedAt} />
      <AlarmStep
        title={t('alerts.steps.sent')}
        isDone={stage === 'sent' || isAnswered}
        doneAt={alarm?.created_at}
      />
      <AlarmStep
        title={t('alerts.steps.acknowledged')}
        isDone={isAnswered}
        doneAt={alarm?.acknowledged_at}
      />
    </ListCard>
  );
}
