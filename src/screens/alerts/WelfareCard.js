import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconTile,
  ListCard,
  ListItem,
  Row,
  Stack,
  Text,
  useRunAction,
} from '../../components';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormat } from '../../hooks/useFormat';
import { useRecordFieldItem } from '../../hooks/useRecordFieldItem';
import { useServices } from '../../hooks/useServices';
import { WELFARE_GRACE_MS } from '../../lib/alertTimers';
import { SECOND_MS } from '../../lib/time';

import { useDutyTimers } from './useDutyTimers';

function ConfirmButton(buttonProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const recordItem = useRecordFieldItem();
  const runAction = useRunAction();

  async function queueConfirmation() {
    await recordItem('welfare_confirmation');
    haptics.vibrate('success');
  }

  return (
    <Button
      label={t('alerts.welfare.confirm')}
      onPress={() => runAction(queueConfirmation, { successMessage: t('alerts.welfare.saved') })}
      {...buttonProps}
    />
  );
}

/** Renders nothing unless the guard is checked in at a site with welfare checks. */
export function WelfareCard({ isShownOnlyWhenDue = false }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const currentTime = useCurrentTime(5 * SECOND_MS);
  const { welfareDueTime: dueTime } = useDutyTimers();
  if (dueTime === null) return null;

  if (currentTime < dueTime) {
    if (isShownOnlyWhenDue) return null;
    return (
      <ListCard>
        <ListItem
          icon="heart-outline"
          tone="success"
          title={t('alerts.welfare.title')}
          subtitle={t('alerts.welfare.nextAt', { time: formatTime(dueTime) })}
          action={<ConfirmButton variant="secondary" size="small" />}
        />
      </ListCard>
    );
  }

  const deadline = dueTime + WELFARE_GRACE_MS;
  const isOverdue = currentTime >= deadline;
  return (
    <Card variant="highlight">
      <Row gap="md" accessible role="alert">
        <IconTile icon="heart" tone={isOverdue ? 'danger' : 'warning'} />
        <Stack gap="xxs" flex>
          <Text variant="title">{t('alerts.welfare.dueTitle')}</Text>
          <Text variant="caption">
            {isOverdue
              ? t('alerts.welfare.overdue')
              : t('alerts.welfare.confirmBy', { time: formatTime(deadline) })}
          </Text>
        </Stack>
      </Row>
      <ConfirmButton icon="checkmark" />
    </Card>
  );
}
