import { View } from 'react-native';

import { useStyles } from '../theme';

import { Text } from './Text';

const MAX_COUNT = 99;

/** A red counter. Renders nothing for 0. */
export function Badge({ count, style }) {
  const styles = useStyles(createStyles);
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" color="onAlarm" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radius, size, spacing }) => ({
  badge: {
    minWidth: size.icon.md,
    height: size.icon.md,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.alarm,
  },
});
