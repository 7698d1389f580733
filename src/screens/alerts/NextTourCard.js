import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Pill } from '../../components';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';
import { SECOND_MS } from '../../lib/time';

import { useDutyTimers } from './useDutyTimers';

/** Renders nothing unless the guard is checked in at a site with a tour frequency. */
export function NextTourCard({ onPress }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormat();
  const currentTime = useCurrentTime(5 * SECOND_MS);
  const { dueTours } = useDutyTimers();
  if (dueTours.length === 0) return null;

  return (
    <ListCard>
      {dueTours.map(({ route, dueTime }) => {
        const isDue = currentTime >= dueTime;
        const interval = formatDuration(route.tour_interval_min);
        return (
          <ListItem
            key={route.id}
            icon="timer-outline"
            tone={isDue ? 'warning' : 'accent'}
            title={t('alerts.nextTour.title', { time: formatTime(dueTime) })}
            subtitle={joinDetails(route.name, t('alerts.nextTour.interval', { interval }))}
            trailing={isDue && <Pill tone="warning" label={t('alerts.nextTour.due')} />}
            onPress={onPress}
          />
        );
      })}
    </ListCard>
  );
}
