import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme';

/**
 * A decorative Ionicons glyph, hidden from screen readers.
 *
 * @param {{ name: string, size?: 'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl', color?: string }} props
 *   `color` is a key of `theme.colors`.
 */
export function Icon({ name, size = 'md', color = 'text', style }) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={theme.size.icon[size]}
      color={theme.colors[color]}
      style={style}
    />
  );
}
