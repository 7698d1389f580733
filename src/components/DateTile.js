import { View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { useStyles, useTheme } from '../theme';

import { Text } from './Text';
import { getToneColor } from './toneColors';

/**
 * The weekday above the day of the month.
 *
 * @param {{ date: string | number, tone?: string }} props `date` is a local date or an instant.
 */
export function DateTile({ date, tone = 'primary' }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const { formatDate } = useFormat();
  const color = getToneColor(tone);
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Text variant="micro" color={color} style={styles.weekday}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="heading" weight="bold" color={color}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const createStyles = ({ radius, size, spacing }) => ({
  tile: {
    minWidth: size.minTouchTarget + spacing.xxs,
    minHeight: size.minTouchTarget + spacing.xs,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  weekday: { textTransform: 'uppercase' },
});
