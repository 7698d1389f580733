import { Icon, Row, Text } from '../../components';

/** A centred line of small text with an icon. `color` is a key of `theme.colors`. */
export function StatusLine({ icon, text, color = 'muted' }) {
  return (
    <Row gap="xs" justify="center">
      <Icon name={icon} size="xs" color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
