import { View } from 'react-native';

import { useTheme } from '../theme';

/**
 * A column. Further props go to the View.
 *
 * @param {{ gap?: string, align?: string, justify?: string, flex?: boolean }} props `gap` is a key
 *   of `theme.spacing`, `align` and `justify` are flexbox values, and `flex` fills the free space.
 */
export function Stack({ gap = 'md', align, justify, flex = false, style, ...viewProps }) {
  const { spacing } = useTheme();
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, flex && { flex: 1 }, style]} {...viewProps} />;
}

/** A vertically centred row, with the props of Stack and `wrap`. */
export function Row({ gap = 'sm', align = 'center', wrap = false, style, ...stackProps }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[layout, style]} {...stackProps} />;
}

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
}
