import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Row, Section, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';
import { useStyles } from '../../theme';

const APPEARANCE_BY_EVENT = {
  raised: { icon: 'alert', tone: 'danger' },
  received: { icon: 'cloud-done-outline', tone: 'neutral' },
  delivered: { icon: 'phone-portrait-outline', tone: 'neutral' },
  escalated: { icon: 'megaphone-outline', tone: 'warning' },
  false_alarm: { icon: 'hand-left-outline', tone: 'warning' },
  done_late: { icon: 'time-outline', tone: 'success' },
  acknowledged: { icon: 'checkmark', tone: 'primary' },
  resolved: { icon: 'sync-outline', tone: 'success' },
  closed: { icon: 'checkmark-done', tone: 'success' },
};

function TimelineEvent({ event, isLast }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const styles = useStyles(createStyles);
  return (
    <Row gap="md" align="stretch" accessible>
      <Stack gap="none" align="center">
        <IconTile {...APPEARANCE_BY_EVENT[event.type]} size="sm" isRound />
        {!isLast && <View style={styles.connector} />}
      </Stack>
      <Stack gap="none" flex style={!isLast && styles.spacedText}>
        <Text variant="subhead">{t(`alerts.events.${event.type}`)}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(formatDateTime(event.occurred_at), event.user_name)}
        </Text>
      </Stack>
    </Row>
  );
}

export function AlertTimeline({ events }) {
  const { t } = useTranslation();
  return (
    <Section title={t('alerts.detail.timeline')}>
      <Card gap="none">
        {events.map((event, index) => (
          <TimelineEvent key={event.type} event={event} isLast={index === events.length - 1} />
        ))}
      </Card>
    </Section>
  );
}

const createStyles = ({ colors, spacing }) => ({
  connector: { flex: 1, width: spacing.xxs, backgroundColor: colors.border },
  spacedText: { paddingBottom: spacing.lg },
});
