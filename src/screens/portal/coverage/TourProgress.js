import { useTranslation } from 'react-i18next';

import { ProgressSegments, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getTourSegments } from '../../../lib/coverage';
import { joinDetails } from '../../../lib/text';

export function TourProgress({ tour }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const counts = { done: tour.scan_count, total: tour.checkpoint_count };
  const skippedCount = tour.skipped_indexes.length;

  return (
    <Stack gap="sm">
      <Row>
        <Stack flex>
          <Text variant="caption" color="muted">
            {t(`portal.coverage.tours.${tour.status}`, {
              route: tour.route_name,
              time: tour.ended_at && formatTime(tour.ended_at),
            })}
          </Text>
        </Stack>
        <Text variant="caption" weight="semibold" color="muted">
          {joinDetails(
            t('portal.coverage.progress', counts),
            skippedCount > 0 && t('portal.coverage.skippedCount', { count: skippedCount }),
          )}
        </Text>
      </Row>
      <ProgressSegments
        segments={getTourSegments(tour)}
        label={t('portal.coverage.progressLabel', counts)}
      />
    </Stack>
  );
}
