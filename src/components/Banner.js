import { View } from 'react-native';

import { useStyles, useTheme } from '../theme';

import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { getToneColor } from './toneColors';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'close-circle',
};

/**
 * A tinted notice.
 *
 * @param {{ message: string, detail?: string, tone?: import('../theme/themes').Tone, icon?: string,
 *   onPress?: () => void }} props
 */
export function Banner({ message, detail, tone = 'primary', icon, onPress, style }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const color = getToneColor(tone);
  const Container = onPress ? Touchable : View;
  const staticRole = tone === 'danger' ? 'alert' : 'status';
  return (
    <Container
      accessible
      role={onPress ? 'button' : staticRole}
      aria-live="polite"
      onPress={onPress}
      style={[
        styles.banner,
        { backgroundColor: tones[tone].background },
        onPress && styles.pressable,
        style,
      ]}
    >
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'}
        size="sm"
        color={color}
      />
      <Stack gap="xxs" flex>
        <Text variant="caption" weight="semibold" color={color}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={color}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {onPress && <Icon name="chevron-forward" size="sm" color={color} />}
    </Container>
  );
}

const createStyles = ({ radius, size, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.field,
  },
  pressable: { minHeight: size.minTouchTarget },
});
