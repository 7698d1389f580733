import { View } from 'react-native';

import { useStyles } from '../theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Each segment has the role `radio`.
 *
 * @param {{ label: string, options: { value: unknown, label: string }[], value: unknown,
 *   onChange: (value: unknown) => void }} props `label` names the group for screen readers.
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="subhead"
                color={isSelected ? 'text' : 'neutral'}
                align="center"
                numberOfLines={2}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = 3;

const createStyles = ({ colors, radius, size, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_INSET,
    borderRadius: radius.tile,
    backgroundColor: colors.border,
  },
  target: { flex: 1, minHeight: size.minTouchTarget, paddingVertical: TRACK_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile - TRACK_INSET,
  },
  selectedSegment: { backgroundColor: colors.surface },
});
