import { useStyles } from '../../theme';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Stack } from '../Layout';
import { Text } from '../Text';

/**
 * A message centred in the free space.
 *
 * @param {{ icon: string, title: string, message?: string, tone?: string, actionLabel?: string,
 *   onAction?: () => unknown, children?: React.ReactNode }} props
 */
export function EmptyState({ icon, title, message, tone, actionLabel, onAction, children }) {
  const styles = useStyles(createStyles);
  return (
    <Stack align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="xl" isRound />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </Stack>
  );
}

const createStyles = ({ size, spacing }) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.maxDialogWidth,
    alignSelf: 'center',
    padding: spacing.xl,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
