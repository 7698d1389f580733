import { useStyles } from '../theme';

import { Row, Stack } from './Layout';
import { Text } from './Text';

/**
 * A muted heading above its children.
 *
 * @param {{ title: string, action?: React.ReactNode, hint?: string }} props `action` sits beside
 *   the heading and `hint` below the children.
 */
export function Section({ title, action, hint, children }) {
  const styles = useStyles(createStyles);
  return (
    <Stack gap="sm" style={styles.section}>
      <Row justify="space-between">
        <Text role="heading" variant="caption" weight="semibold" color="muted" style={styles.inset}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
      {hint ? (
        <Text variant="caption" color="muted" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const createStyles = ({ spacing }) => ({
  section: { marginTop: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
