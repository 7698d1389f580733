import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/**
 * A row of a ListCard or VirtualList. Further props, such as `label` and `role`, go to Touchable.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {React.ReactNode} [props.subtitle] Text, which may nest Text elements.
 * @param {string} [props.icon] Shown as an IconTile in `tone`.
 * @param {import('../../theme/themes').Tone} [props.tone]
 * @param {React.ReactNode} [props.leading] Replaces the icon, for an Avatar or DateTile.
 * @param {string} [props.value] Muted text at the end.
 * @param {React.ReactNode} [props.trailing] A Pill, Badge or Icon. It replaces the chevron.
 * @param {React.ReactNode} [props.action] A control at the end, outside the pressable area.
 * @param {React.ReactNode} [props.children] Shown below the subtitle.
 * @param {string} [props.titleColor] A key of `theme.colors`.
 * @param {number} [props.subtitleLineCount]
 * @param {boolean} [props.hasChevron]
 * @param {() => void} [props.onPress]
 */
export function ListItem({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  action,
  children,
  titleColor,
  subtitleLineCount = 3,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container onPress={onPress} style={styles.main} {...touchableProps}>
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <Stack gap="xxs" flex>
          <Text variant="headline" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Stack>
        {value ? (
          <Text color="muted" align="right" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
        {hasChevron && <Icon name="chevron-forward" color="muted" style={styles.chevron} />}
      </Container>
      {action}
    </View>
  );
}

const createStyles = ({ size, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  main: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '50%' },
  chevron: { marginHorizontal: -spacing.xs },
});
