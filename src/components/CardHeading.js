import { Row, Stack } from './Layout';
import { Text } from './Text';

/** The first row of a card: a tile or an avatar, a title and a muted line. */
export function CardHeading({ leading, title, subtitle, trailing }) {
  return (
    <Row gap="md">
      {leading}
      <Stack gap="xxs" flex>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
