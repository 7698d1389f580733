import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Stack, StatTile, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';
import { getMinutesBetween } from '../../lib/time';
import { countSteps } from '../../lib/tourProgress';

export function TourSummary({ tour }) {
  const { t } = useTranslation();
  const { formatTimeRange, formatDuration } = useFormat();
  const isComplete = tour.status === 'completed';
  const scanCount = countSteps(tour, 'done');
  const minutes = Math.max(0, getMinutesBetween(tour.started_at, tour.ended_at));

  return (
    <Card gap="lg">
      <Stack gap="sm" align="center">
        <IconTile
          isRound
          size="lg"
          tone={isComplete ? 'success' : 'warning'}
          icon={isComplete ? 'checkmark' : 'flag-outline'}
        />
        <Stack gap="xxs" align="center">
          <Text role="heading" variant="title" align="center">
            {isComplete ? t('tours.summary.completed') : t('tours.summary.incomplete')}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {joinDetails(tour.route_name, formatTimeRange(tour.started_at, tour.ended_at))}
          </Text>
        </Stack>
      </Stack>
      <Row>
        <StatTile tone="success" value={scanCount} label={t('tours.summary.scanned')} />
        <StatTile
          tone={isComplete ? 'neutral' : 'danger'}
          value={tour.steps.length - scanCount}
          label={t('tours.summary.missed')}
        />
        <StatTile value={formatDuration(minutes)} label={t('tours.summary.duration')} />
      </Row>
    </Card>
  );
}
