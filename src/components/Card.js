import { View } from 'react-native';

import { useStyles, useTheme } from '../theme';

import { Touchable } from './Touchable';

/**
 * A padded column.
 *
 * @param {object} props
 * @param {'default' | 'hero' | 'alarm' | 'highlight'} [props.variant]
 * @param {string} [props.gap] A key of `theme.spacing`.
 * @param {boolean} [props.isPadded]
 * @param {() => void} [props.onPress] A pressable card must not contain other controls.
 * @param {string} [props.label] The accessibility label of a pressable card.
 */
export function Card({
  variant = 'default',
  gap = 'md',
  isPadded = true,
  style,
  ...containerProps
}) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        styles[variant],
        { gap: spacing[gap] },
        !isPadded && styles.unpadded,
        style,
      ]}
      {...containerProps}
    />
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card },
  default: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  hero: {
    backgroundColor: colors.hero,
    borderRadius: radius.hero,
    padding: spacing.lg + spacing.xs,
  },
  alarm: { backgroundColor: colors.alarm },
  highlight: { backgroundColor: colors.primarySoft, borderWidth: 2, borderColor: colors.primary },
  unpadded: { padding: 0, overflow: 'hidden' },
});
