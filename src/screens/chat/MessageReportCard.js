import { useTranslation } from 'react-i18next';

import { useDecideMessageReportMutation } from '../../api/generated/endpoints';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Pill,
  Row,
  Stack,
  Text,
  useConfirm,
  useRunAction,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

function DecisionButtons({ reportId }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [decideReport] = useDecideMessageReportMutation();

  function decide(status) {
    return runAction(() => decideReport({ reportId, body: { status } }).unwrap(), {
      successMessage: t(`chat.reports.statuses.${status}`),
    });
  }

  async function removeMessage() {
    const isConfirmed = await confirm({
      title: t('chat.reports.removeTitle'),
      message: t('chat.reports.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await decide('removed');
  }

  return (
    <Row>
      <Button
        flex
        variant="secondary"
        label={t('chat.reports.keep')}
        onPress={() => decide('dismissed')}
      />
      <Button flex variant="danger" label={t('common.remove')} onPress={removeMessage} />
    </Row>
  );
}

export function MessageReportCard({ report }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { message, status } = report;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={message.sender_name} />
        <Stack gap="xxs" flex>
          <Text variant="headline">{message.sender_name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              report.site_name ?? t('chat.reports.direct'),
              formatDateTime(message.created_at),
            )}
          </Text>
        </Stack>
      </Row>
      {message.text !== null && <Text>{message.text}</Text>}
      <Banner
        tone="warning"
        icon="flag-outline"
        message={t(`chat.reasons.${report.reason}`)}
        detail={t('chat.reports.reportedBy', { name: report.reporter_name })}
      />
      {status === 'open' ? (
        <DecisionButtons reportId={report.id} />
      ) : (
        <Row>
          <Pill
            tone={status === 'removed' ? 'danger' : 'neutral'}
            label={t(`chat.reports.statuses.${status}`)}
          />
        </Row>
      )}
    </Card>
  );
}
