import { useStyles } from '../theme';

import { Badge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

/**
 * A round 44-point button.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label Announced, not shown.
 * @param {() => unknown} props.onPress
 * @param {'outlined' | 'plain' | 'filled'} [props.variant] `outlined` suits a tab's header, and
 *   `plain` a centred one.
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {number} [props.badgeCount]
 * @param {boolean} [props.isDisabled]
 */
export function IconButton({
  icon,
  onPress,
  variant = 'outlined',
  color,
  badgeCount,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { handlePress } = useExclusivePress(onPress);
  const defaultColor = variant === 'filled' ? 'onPrimary' : 'primary';
  return (
    <Touchable
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={variant === 'plain' ? 'lg' : 'md'} color={color ?? defaultColor} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const createStyles = ({ colors, radius, size, spacing }) => ({
  button: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
