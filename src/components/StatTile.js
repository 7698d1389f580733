import { View } from 'react-native';

import { useStyles, useTheme } from '../theme';

import { Text } from './Text';
import { getToneColor } from './toneColors';
import { Touchable } from './Touchable';

/**
 * A figure above its label. Tiles share the width of a Row.
 *
 * @param {{ value: string | number, label: string, tone?: string, onPress?: () => void }} props
 */
export function StatTile({ value, label, tone = 'primary', onPress }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tones[tone].background }]}
    >
      <Text variant="title" color={getToneColor(tone)} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="label" color={getToneColor(tone)}>
        {label}
      </Text>
    </Container>
  );
}

const createStyles = ({ radius, spacing }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.button,
  },
});
