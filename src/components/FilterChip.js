import { ScrollView, View } from 'react-native';

import { useStyles } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {{ label: string, isSelected?: boolean, icon?: string, hasMenu?: boolean,
 *   onPress: () => void }} props With `hasMenu` it is a button that opens a sheet, else a checkbox.
 */
export function FilterChip({ label, isSelected = false, icon, hasMenu = false, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  const roleProps = hasMenu ? { role: 'button' } : { role: 'checkbox', 'aria-checked': isSelected };
  return (
    <Touchable label={label} onPress={onPress} style={styles.target} {...roleProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text variant="subhead" color={color} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size="xs" color={color} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, up to the screen's edges. */
export function FilterChipRow({ children }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ colors, radius, size, spacing }) => ({
  target: { minHeight: size.minTouchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
