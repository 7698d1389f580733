import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPin, Stack, Text } from '../../components';
import { listLocatedGuards } from '../../lib/liveOps';
import { useStyles } from '../../theme';
import { AgeText } from '../alerts/AgeText';

import { useCachedLiveOps } from './useLiveOps';

const SCAN_PIN = <MapPin icon="checkmark" isSmall />;

const GuardPin = memo(function GuardPin({ name, isAlarm, recordedAt }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Stack gap="none" align="center">
      <MapPin name={name} isAlarm={isAlarm} />
      <Text variant="micro" maxFontSizeMultiplier={1} style={styles.age}>
        {recordedAt ? <AgeText instant={recordedAt} /> : t('operations.map.noPosition')}
      </Text>
    </Stack>
  );
});

/** The latest scans, then the guards, so that a guard's pin is drawn on top. */
export function useMapMarkers(onGuardPress) {
  const { t } = useTranslation();
  const liveOps = useCachedLiveOps();
  if (!liveOps) return [];

  const scanMarkers = liveOps.scans.map(({ id, lat, lng, checkpoint_name: name }) => ({
    id,
    lat,
    lng,
    label: t('operations.map.scan', { name }),
    children: SCAN_PIN,
  }));
  const guardMarkers = listLocatedGuards(liveOps)
    .filter((guard) => guard.point)
    .map(({ id, full_name: name, point, position, hasEmergency }) => ({
      id,
      lat: point.lat,
      lng: point.lng,
      label: name,
      onPress: () => onGuardPress(id),
      children: <GuardPin name={name} isAlarm={hasEmergency} recordedAt={position?.recorded_at} />,
    }));
  return [...scanMarkers, ...guardMarkers];
}

const createStyles = ({ colors, radius, spacing }) => ({
  age: {
    marginTop: -spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radius.cell,
    backgroundColor: colors.surface,
  },
});
