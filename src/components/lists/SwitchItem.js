import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import { ListItem } from './ListItem';

/**
 * A ListItem with a switch.
 *
 * @param {{ title: string, value: boolean, onChange: (value: boolean) => void,
 *   isDisabled?: boolean }} props
 */
export function SwitchItem({ value, onChange, isDisabled = false, ...itemProps }) {
  const { colors } = useTheme();
  return (
    <ListItem
      {...itemProps}
      action={
        <Switch
          aria-label={itemProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.muted, true: colors.primary }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
