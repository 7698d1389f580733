import { View } from 'react-native';

import { useStyles, useTheme } from '../theme';

const COLORS = { done: 'success', skipped: 'danger', next: 'primary', pending: 'border' };
const HERO_COLORS = {
  done: 'onHero',
  skipped: 'onHeroMuted',
  next: 'onHeroSoft',
  pending: 'onHeroSoft',
};
const MAX_SEPARATED_SEGMENTS = 30;

/**
 * One bar per step.
 *
 * @param {{ segments: ('done' | 'skipped' | 'next' | 'pending')[], label: string,
 *   isOnHero?: boolean }} props `label` states the progress in words.
 */
export function ProgressSegments({ segments, label, isOnHero = false }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isSeparated = segments.length <= MAX_SEPARATED_SEGMENTS;
  const colorKeys = isOnHero ? HERO_COLORS : COLORS;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segments.length}
      aria-valuenow={segments.filter((state) => state === 'done').length}
      style={[styles.track, isSeparated && styles.separatedTrack]}
    >
      {segments.map((state, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            isSeparated && styles.separatedSegment,
            { backgroundColor: colors[colorKeys[state]] },
          ]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    height: spacing.xs + spacing.xxs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  separatedTrack: { gap: spacing.xs },
  segment: { flex: 1 },
  separatedSegment: { borderRadius: radius.pill },
});
