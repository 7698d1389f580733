import { View } from 'react-native';

import { useStyles } from '../../theme';

import { ListItem } from './ListItem';

/**
 * A ListItem that acts as a switch. The whole row is the target, so that it works with gloves.
 *
 * @param {{ title: string, value: boolean, onChange: (value: boolean) => void,
 *   isDisabled?: boolean }} props
 */
export function SwitchItem({ value, onChange, ...itemProps }) {
  const styles = useStyles(createStyles);
  return (
    <ListItem
      role="switch"
      label={itemProps.title}
      accessibilityHint={itemProps.subtitle}
      aria-checked={value}
      subtitleLineCount={5}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
      {...itemProps}
    />
  );
}

const createStyles = ({ colors, radius, size, spacing }) => ({
  track: {
    width: size.button,
    height: size.tile.sm,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.muted,
    backgroundColor: colors.neutralSoft,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: size.icon.md,
    height: size.icon.md,
    marginHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  checkedThumb: {
    width: size.icon.lg,
    height: size.icon.lg,
    marginHorizontal: spacing.xxs,
    backgroundColor: colors.onPrimary,
  },
});
