import { Icon, Row, Stack, Text } from '../../components';
import { useTheme } from '../../theme';

const ICONS = {
  primary: 'radio-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'close-circle',
};

/** The state of a scan, large enough to read at arm's length. */
export function ScanFeedback({ tone, title, detail }) {
  const { tones, spacing, radius } = useTheme();
  const panelStyle = {
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: tones[tone].background,
  };
  return (
    <Row accessible role="status" gap="md" style={panelStyle}>
      <Icon name={ICONS[tone]} size="xl" color={tone} />
      <Stack gap="none" flex>
        <Text variant="heading" color={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
