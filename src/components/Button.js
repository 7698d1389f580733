import { ActivityIndicator } from 'react-native';

import { useStyles, useTheme } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  alarm: { background: 'alarm', foreground: 'onAlarm' },
  onHero: { background: 'onHero', foreground: 'hero' },
  onHeroSecondary: { background: 'onHeroSoft', foreground: 'onHero' },
  onAlarm: { background: 'onAlarm', foreground: 'alarm' },
  onAlarmSecondary: { background: 'alarmDark', foreground: 'onAlarm' },
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => unknown} props.onPress If it returns a promise, the button is busy until it settles.
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {'small' | 'medium' | 'large'} [props.size] 44, 52 or 64 points high.
 * @param {string} [props.icon]
 * @param {boolean} [props.isIconOnly] Shows a square with the icon; `label` is only announced.
 * @param {string} [props.accessibilityLabel] For a label that is ambiguous in a list.
 * @param {boolean} [props.isBusy]
 * @param {boolean} [props.isDisabled]
 * @param {boolean} [props.flex] Shares the width of a Row.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isIconOnly = false,
  accessibilityLabel = label,
  isBusy = false,
  flex = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { isPending, handlePress } = useExclusivePress(() => !isBusy && onPress());
  const { background, foreground } = VARIANTS[variant];
  const isWaiting = isBusy || isPending;

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isWaiting}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        flex && styles.flex,
        style,
      ]}
      {...touchableProps}
    >
      {isWaiting && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isWaiting && icon && (
        <Icon name={icon} size={size === 'large' ? 'lg' : 'md'} color={foreground} />
      )}
      {!isIconOnly && (
        <Text variant={size === 'large' ? 'heading' : 'headline'} color={foreground} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = ({ spacing, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  small: {
    minHeight: size.minTouchTarget,
    minWidth: size.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.tile,
  },
  medium: { minHeight: size.button, minWidth: size.button },
  large: { minHeight: size.scanButton, minWidth: size.scanButton },
  flex: { flex: 1, alignSelf: 'stretch' },
});
