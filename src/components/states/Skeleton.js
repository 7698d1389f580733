import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useStyles, useTheme } from '../../theme';
import { Row, Stack } from '../Layout';
import { ListCard } from '../lists/ListCard';

const PULSE_DURATION_MS = 900;
const LINE_WIDTHS = [
  ['70%', '95%'],
  ['55%', '80%'],
  ['64%', '88%'],
];

function SkeletonRow({ index }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.tile} />
      <Stack gap="sm" flex>
        {LINE_WIDTHS[index % LINE_WIDTHS.length].map((width) => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
      </Stack>
    </Row>
  );
}

/**
 * The first-load placeholder: a card of rows.
 *
 * @param {{ rowCount?: number, hasHero?: boolean }} props `hasHero` adds a large block above.
 */
export function Skeleton({ rowCount = 6, hasHero = false }) {
  const { t } = useTranslation();
  const { opacity } = useTheme();
  const styles = useStyles(createStyles);
  const pulse = useSharedValue(1);
  useEffect(
    () =>
      pulse.set(withRepeat(withTiming(opacity.pressed, { duration: PULSE_DURATION_MS }), -1, true)),
    [pulse, opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {hasHero && <View style={styles.hero} />}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} index={index} />
        ))}
      </ListCard>
    </Animated.View>
  );
}

const createStyles = ({ colors, radius, size, spacing }) => ({
  skeleton: { gap: spacing.md },
  hero: { height: size.map, borderRadius: radius.hero, backgroundColor: colors.border },
  row: { padding: spacing.lg },
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.tile,
    backgroundColor: colors.border,
  },
  line: { height: spacing.md, borderRadius: radius.pill, backgroundColor: colors.border },
});
