import { Pressable } from 'react-native';

import { useTheme } from '../theme';

/**
 * The base of every control: a Pressable with a role, a label, and pressed and disabled looks.
 *
 * @param {{ label?: string, role?: string, isDisabled?: boolean, onPress: () => void }} props
 *   Without `label`, a screen reader reads the text inside.
 */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { opacity } = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        isDisabled && { opacity: opacity.disabled },
      ]}
      {...pressableProps}
    />
  );
}
