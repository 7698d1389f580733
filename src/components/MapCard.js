import { StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { getInitials } from '../lib/text';
import { useStyles, useTheme } from '../theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A map in a card. Further props go to the `MapView` of the maps service.
 *
 * @param {{ markers: import('../hooks/useServices').MapMarker[], height?: number,
 *   fallback?: React.ReactNode }} props `fallback` is shown on a device without maps.
 */
export function MapCard({ height, fallback = null, ...mapProps }) {
  const { maps } = useServices();
  const { size } = useTheme();
  if (!maps.isAvailable) {
    return fallback;
  }
  return (
    <Card isPadded={false} style={{ height: height ?? size.map }}>
      <maps.MapView style={StyleSheet.absoluteFill} {...mapProps} />
    </Card>
  );
}

/**
 * The `children` of a map marker: an icon or a person's initials in a disc.
 *
 * @param {{ icon?: string, name?: string, isAlarm?: boolean, isSmall?: boolean }} props
 */
export function MapPin({ icon, name, isAlarm = false, isSmall = false }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.halo, isAlarm && styles.alarmHalo]}>
      <View style={[styles.pin, isAlarm && styles.alarmPin, isSmall && styles.smallPin]}>
        {icon ? (
          <Icon name={icon} size={isSmall ? 'xs' : 'sm'} color="onHero" />
        ) : (
          <Text variant="label" weight="bold" color="onHero" maxFontSizeMultiplier={1}>
            {getInitials(name)}
          </Text>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, size, spacing }) => ({
  halo: { padding: spacing.xs, borderRadius: radius.pill },
  alarmHalo: { padding: spacing.md, backgroundColor: colors.alarmHalo },
  pin: {
    ...shadows.marker,
    width: size.iconTile,
    height: size.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.hero,
  },
  alarmPin: { backgroundColor: colors.alarm },
  smallPin: { width: size.icon.lg, height: size.icon.lg, borderWidth: 2 },
});
