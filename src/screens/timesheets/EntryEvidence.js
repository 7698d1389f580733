import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, MapCard, MapPin, Section } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

const ICON_BY_FLAG = {
  far: 'navigate-outline',
  low_accuracy: 'locate-outline',
  no_gps_fix: 'cloud-offline-outline',
  mock_location: 'eye-off-outline',
  clock_skew: 'time-outline',
  check_out_overdue: 'hourglass-outline',
  shift_changed: 'swap-horizontal-outline',
};

export function EntryFlags({ record }) {
  const { t } = useTranslation();
  if (record.flags.length === 0) {
    return null;
  }
  return (
    <Section
      title={record.needs_review ? t('timesheets.detail.flags') : t('timesheets.detail.reviewed')}
    >
      <ListCard>
        {record.flags.map((flag) => (
          <ListItem
            key={flag}
            icon={ICON_BY_FLAG[flag]}
            tone={record.needs_review ? 'warning' : 'neutral'}
            title={t(`timesheets.flags.${flag}.label`)}
            subtitle={t(`timesheets.flags.${flag}.description`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** Where the phone was at check-in and check-out, and when the server learned of each. */
export function EntryPositions({ record }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormat();
  const stamps = [
    {
      id: 'check-in',
      label: t('timesheets.checkIn'),
      icon: 'log-in-outline',
      position: record.check_in_position,
      accuracy: record.check_in_accuracy_m,
      receivedAt: record.check_in_received_at,
    },
    {
      id: 'check-out',
      label: t('timesheets.checkOut'),
      icon: 'log-out-outline',
      position: record.check_out_position,
      receivedAt: record.check_out_received_at,
    },
  ].filter((stamp) => stamp.receivedAt);
  const markers = stamps
    .filter((stamp) => stamp.position)
    .map(({ id, label, icon, position: { lat, lng } }) => ({
      id,
      label,
      lat,
      lng,
      children: <MapPin icon={icon} isSmall />,
    }));
  const siteMarker = {
    id: 'site',
    label: record.site_name,
    lat: record.site_lat,
    lng: record.site_lng,
    children: <MapPin icon="business" />,
  };

  function describeStamp({ position, accuracy, receivedAt }) {
    const location = position
      ? joinDetails(
          t('timesheets.detail.distance', { meters: formatNumber(position.distance_m, 0) }),
          accuracy && t('timesheets.detail.accuracy', { meters: formatNumber(accuracy, 0) }),
        )
      : t('timesheets.detail.noPosition');
    return `${location}\n${t('timesheets.detail.received', { time: formatDateTime(receivedAt) })}`;
  }

  return (
    <Section title={t('timesheets.detail.location')}>
      {markers.length > 0 && <MapCard markers={[siteMarker, ...markers]} isInteractive={false} />}
      <ListCard>
        {stamps.map((stamp) => (
          <ListItem
            key={stamp.id}
            icon={stamp.icon}
            title={stamp.label}
            subtitle={describeStamp(stamp)}
            subtitleLineCount={4}
          />
        ))}
      </ListCard>
    </Section>
  );
}
