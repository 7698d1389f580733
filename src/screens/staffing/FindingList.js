import { Icon, Row, Stack, Text } from '../../components';

const CONFLICT_CODES = ['shift_overlap', 'guard_on_leave'];

export function FindingList({ findings }) {
  return findings.map(({ code, message }) => {
    const isConflict = CONFLICT_CODES.includes(code);
    const color = isConflict ? 'danger' : 'warning';
    return (
      <Row key={message}>
        <Icon name={isConflict ? 'close-circle' : 'warning'} size="sm" color={color} />
        <Stack flex>
          <Text variant="caption" color={color}>
            {message}
          </Text>
        </Stack>
      </Row>
    );
  });
}
