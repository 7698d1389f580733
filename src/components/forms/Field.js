import { useTranslation } from 'react-i18next';

import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

function translateError({ type, message }, t) {
  if (type === 'server') {
    return message;
  }
  return typeof message === 'string' ? t(message) : t(message.key, message.values);
}

/**
 * The label, hint and error around a control. Use it with `useController` for a custom field.
 *
 * @param {{ label?: string, hint?: string, error?: import('react-hook-form').FieldError,
 *   flex?: boolean }} props `flex` shares the width of a `<Row align="flex-start">`.
 */
export function Field({ label, hint, error, flex, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Stack gap="sm" flex={flex}>
      {label ? (
        <Text variant="caption" weight="semibold" color="muted" style={styles.inset}>
          {label}
        </Text>
      ) : null}
      {children}
      {error?.message ? (
        <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle" size="sm" color="danger" style={styles.errorIcon} />
          <Text variant="caption" color="danger">
            {translateError(error, t)}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const createStyles = ({ spacing }) => ({
  inset: { paddingHorizontal: spacing.xs },
  errorIcon: { marginTop: 1 },
});
