import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme';

const MAX_FONT_SCALE = 1.6;

/**
 * Further props, such as `numberOfLines` and `role`, go to React Native's Text.
 *
 * @param {object} props
 * @param {'brand' | 'display' | 'title' | 'heading' | 'headline' | 'body' | 'subhead' | 'caption' |
 *   'label' | 'micro'} [props.variant]
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {'regular' | 'semibold' | 'bold' | 'extrabold'} [props.weight]
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {boolean} [props.isStruck]
 */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isStruck,
  style,
  ...textProps
}) {
  const { typography, colors, fonts } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fonts[weight] },
        isStruck && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...textProps}
    />
  );
}
