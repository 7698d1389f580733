import { useTranslation } from 'react-i18next';

import { Card, Row, Stack, Text } from '../../components';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormat } from '../../hooks/useFormat';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/time';
import { getDeadline } from '../../lib/tourProgress';

import { TourProgressBar } from './TourProgressBar';

/** `8:14` */
function formatMinutesAndSeconds(durationMs) {
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(durationMs / MINUTE_MS)}:${String(seconds).padStart(2, '0')}`;
}

function Countdown({ tour }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const currentTime = useCurrentTime(SECOND_MS);
  // `currentTime` can be up to a second older than the last scan.
  const remainingMs = Math.min(getDeadline(tour) - currentTime, tour.max_gap_min * MINUTE_MS);
  const isOverdue = remainingMs < 0;
  const durationMs = Math.abs(remainingMs);

  return (
    <Stack accessible role="timer" gap="none" align="flex-end">
      <Text
        variant="title"
        color={isOverdue ? 'danger' : 'primary'}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {durationMs < HOUR_MS
          ? formatMinutesAndSeconds(durationMs)
          : formatDuration(durationMs / MINUTE_MS)}
      </Text>
      <Text variant="caption" color={isOverdue ? 'danger' : 'muted'}>
        {isOverdue ? t('tours.overdue') : t('tours.left')}
      </Text>
    </Stack>
  );
}

export function NextCheckpointCard({ tour, instruction }) {
  const { t } = useTranslation();
  return (
    <Card variant="highlight" gap="sm">
      <Row gap="md">
        <Stack gap="none" flex>
          <Text variant="caption" color="muted">
            {t('tours.nextOf', { number: tour.next_index + 1, total: tour.steps.length })}
          </Text>
          <Text variant="display" numberOfLines={2}>
            {tour.steps[tour.next_index].checkpoint_name}
          </Text>
        </Stack>
        <Countdown tour={tour} />
      </Row>
      {instruction ? <Text>{instruction}</Text> : null}
      <TourProgressBar tour={tour} />
    </Card>
  );
}
