import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListCard, ListItem, Pill, Row, Sheet } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { listLocatedGuards } from '../../lib/liveOps';
import { CallButton } from '../alerts/CallButton';
import { PositionItem } from '../alerts/PositionItem';

import { TourRow } from './TourRow';
import { useCachedLiveOps } from './useLiveOps';

/** Renders nothing once the guard has checked out. */
export function GuardSheet({ guardId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const liveOps = useCachedLiveOps();
  const guard = listLocatedGuards(liveOps).find(({ id }) => id === guardId);
  const tour = liveOps.tours.find((candidate) => candidate.guard_id === guardId);
  if (!guard) return null;

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet
      title={guard.full_name}
      subtitle={guard.site_name ?? t('alerts.noSite')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            flex
            variant="secondary"
            icon="chatbubble-outline"
            label={t('operations.guard.message')}
            onPress={() => openScreen('Conversation', { userId: guard.id })}
          />
          <CallButton flex name={guard.full_name} phoneNumber={guard.phone} />
        </Row>
      }
    >
      <ListCard>
        {guard.check_in_at && (
          <ListItem
            icon="time-outline"
            tone="success"
            title={t('operations.guard.since', { time: formatTime(guard.check_in_at) })}
            subtitle={t('operations.guard.until', { time: formatTime(guard.shift_end_at) })}
            trailing={guard.is_on_break && <Pill label={t('operations.guard.onBreak')} />}
          />
        )}
        <PositionItem position={guard.position} />
        {tour && (
          <TourRow
            tour={tour}
            leading={<IconTile icon="walk-outline" tone="accent" />}
            subtitle={null}
            onPress={() => openScreen('TourDetail', { tourRunId: tour.id })}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
