import { useTheme } from '../theme';

import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

/**
 * Explains a screen above its form or list.
 *
 * @param {{ icon: string, title: string, message: string, tone?: string }} props
 */
export function Intro({ icon, title, message, tone }) {
  const { spacing } = useTheme();
  return (
    <Stack style={{ paddingHorizontal: spacing.xs, paddingVertical: spacing.md }}>
      <IconTile icon={icon} tone={tone} size="lg" />
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Stack>
    </Stack>
  );
}
