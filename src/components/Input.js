import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useStyles, useTheme } from '../theme';

/**
 * A bordered text input that is not bound to a form. Further props go to the TextInput.
 *
 * @param {{ label: string, isInvalid?: boolean, leading?: React.ReactNode,
 *   trailing?: React.ReactNode }} props `label` is announced, not shown.
 */
export function Input({
  label,
  isInvalid = false,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox, style]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

export const createInputStyles = ({ colors, radius, size, spacing, typography }) => ({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: size.button * 2,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -spacing.md },
});
