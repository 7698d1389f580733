import { useTranslation } from 'react-i18next';

import { Avatar, ListItem, ProgressSegments, Stack, Text } from '../../components';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormat } from '../../hooks/useFormat';
import { getTourSegments } from '../../lib/liveOps';
import { joinDetails, shortenName } from '../../lib/text';
import { SECOND_MS, toEpochMs } from '../../lib/time';

/** An active tour. Further props go to the ListItem. */
export function TourRow({ tour, ...itemProps }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isOverdue = useCurrentTime(5 * SECOND_MS) > toEpochMs(tour.deadline_at);
  const progress = { position: tour.next_index, total: tour.checkpoint_count };
  const deadline = { name: tour.next_checkpoint_name, time: formatTime(tour.deadline_at) };

  return (
    <ListItem
      leading={<Avatar name={tour.guard_name} />}
      title={tour.route_name}
      subtitle={joinDetails(shortenName(tour.guard_name), tour.site_name)}
      trailing={
        <Text variant="headline" weight="bold">{`${progress.position} / ${progress.total}`}</Text>
      }
      {...itemProps}
    >
      <Stack gap="sm">
        <Text variant="caption" weight="semibold" color={isOverdue ? 'danger' : 'primary'}>
          {isOverdue ? t('operations.tour.overdue', deadline) : t('operations.tour.next', deadline)}
        </Text>
        <ProgressSegments
          segments={getTourSegments(tour)}
          label={t('operations.tour.progress', progress)}
        />
      </Stack>
    </ListItem>
  );
}
