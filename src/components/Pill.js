import { View } from 'react-native';

import { useStyles, useTheme } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { getToneColor } from './toneColors';

/**
 * A status label. Inside a column, wrap it in a Row so that it keeps its own width.
 *
 * @param {{ label: string, tone?: import('../theme/themes').Tone, icon?: string,
 *   hasDot?: boolean }} props `hasDot` marks something live.
 */
export function Pill({ label, tone = 'neutral', icon, hasDot = false }) {
  const { tones, colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = getToneColor(tone);
  const dotColor = tone === 'inverse' ? colors.onHeroSuccess : colors[color];
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon name={icon} size="xs" color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({ radius, spacing }) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
