import { useTranslation } from 'react-i18next';

import { Avatar, Card, Pill, Row, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function HandoverNoteCard({ note, lineCount, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={note.guard_name} />
        <Stack gap="xxs" flex>
          <Text variant="headline">{note.guard_name}</Text>
          <Text variant="caption" color="muted">
            {formatDateTime(note.occurred_at)}
          </Text>
        </Stack>
        {note.isPending && <Pill icon="time-outline" label={t('instructions.handover.pending')} />}
      </Row>
      <Text numberOfLines={lineCount}>{note.text}</Text>
    </Card>
  );
}
