import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListItem, Pill } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails, shortenName } from '../../lib/text';
import { toLocalDate } from '../../lib/time';
import { AgeText } from '../alerts/AgeText';
import { AlertItem } from '../alerts/AlertItem';
import { getAlertTitle, getSiteLabel } from '../alerts/alertPresentation';
import { CallButton } from '../alerts/CallButton';
import { useAcknowledgeAlert } from '../alerts/useAcknowledgeAlert';

import { ScanFlags } from './ScanFlags';
import { TourRow } from './TourRow';
import { useGuardPosition } from './useLiveOps';

function AlertRow({ item: alert }) {
  const { t } = useTranslation();
  const acknowledgeAlert = useAcknowledgeAlert();
  return (
    <AlertItem
      alert={alert}
      subtitle={
        <>
          {getSiteLabel(t, alert)} · <AgeText instant={alert.created_at} />
        </>
      }
      action={
        <Button
          // A recycled row must not inherit the busy state of another alert's button.
          key={alert.id}
          variant="secondary"
          size="small"
          icon="checkmark"
          isIconOnly
          label={t('operations.acknowledgeAlert', { title: getAlertTitle(t, alert) })}
          onPress={() => acknowledgeAlert(alert)}
        />
      }
    />
  );
}

function UnattendedShiftRow({ item: shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormat();
  return (
    <ListItem
      icon="person-remove-outline"
      tone="warning"
      title={shift.site_name}
      subtitle={joinDetails(
        shift.guard_name ?? t('operations.unassigned'),
        formatTimeRange(shift.start_at, shift.end_at),
      )}
      onPress={() => navigation.navigate('ShiftForm', { shiftId: shift.id })}
      action={
        shift.guard_phone && (
          <CallButton
            variant="secondary"
            size="small"
            isIconOnly
            name={shift.guard_name}
            phoneNumber={shift.guard_phone}
          />
        )
      }
    />
  );
}

function ActiveTourRow({ item: tour }) {
  const navigation = useNavigation();
  return (
    <TourRow
      tour={tour}
      onPress={() => navigation.navigate('TourDetail', { tourRunId: tour.id })}
    />
  );
}

function ScanRow({ item: scan }) {
  const navigation = useNavigation();
  const { formatTime, formatDate, getToday, timeZone } = useFormat();
  const isToday = toLocalDate(scan.scanned_at, timeZone) === getToday();
  return (
    <ListItem
      icon={scan.method === 'qr' ? 'qr-code-outline' : 'radio-outline'}
      tone="success"
      title={scan.checkpoint_name}
      subtitle={joinDetails(shortenName(scan.guard_name), scan.site_name)}
      value={isToday ? formatTime(scan.scanned_at) : formatDate(scan.scanned_at)}
      hasChevron={false}
      onPress={() => navigation.navigate('TourDetail', { tourRunId: scan.tour_run_id })}
    >
      <ScanFlags flags={scan.flags} />
    </ListItem>
  );
}

function GuardRow({ item: guard, onGuardPress }) {
  const { t } = useTranslation();
  const position = useGuardPosition(guard.id);
  return (
    <ListItem
      leading={<Avatar name={guard.full_name} />}
      title={guard.full_name}
      subtitle={
        <>
          {guard.site_name} ·{' '}
          {position ? <AgeText instant={position.recorded_at} /> : t('operations.map.noPosition')}
        </>
      }
      trailing={guard.is_on_break && <Pill label={t('operations.guard.onBreak')} />}
      onPress={() => onGuardPress(guard.id)}
    />
  );
}

const ROW_BY_SECTION = {
  alerts: AlertRow,
  unattendedShifts: UnattendedShiftRow,
  tours: ActiveTourRow,
  scans: ScanRow,
  guards: GuardRow,
};

/** One row of `createFeedRows`. */
export const FeedRow = memo(function FeedRow({
  section,
  item,
  totalCount,
  onExpand,
  onGuardPress,
}) {
  const { t } = useTranslation();
  if (!item) {
    return (
      <Button
        variant="plain"
        label={t('operations.showAll', { total: totalCount })}
        onPress={() => onExpand(section)}
      />
    );
  }
  const SectionRow = ROW_BY_SECTION[section];
  return <SectionRow item={item} onGuardPress={onGuardPress} />;
});
