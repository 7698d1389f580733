import { useTranslation } from 'react-i18next';

import { Avatar, Badge, IconTile, ListItem, Stack, Text } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { toLocalDate } from '../../lib/time';

function usePreview({ last_message: message, peer }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!message) return t('chat.noMessages');
  if (message.text === null) return t('chat.removed');
  if (message.sender_id === user.id) return t('chat.ownPreview', { text: message.text });
  if (peer) return message.text;
  return t('chat.groupPreview', { name: message.sender_name, text: message.text });
}

export function ConversationRow({ conversation, onPress }) {
  const { t } = useTranslation();
  const { timeZone, getToday, formatTime, formatRelativeDate } = useFormat();
  const { title, peer, last_message: lastMessage, unread_count: unreadCount } = conversation;
  const preview = usePreview(conversation);
  const isToday = lastMessage && toLocalDate(lastMessage.created_at, timeZone) === getToday();
  const time = lastMessage && (isToday ? formatTime : formatRelativeDate)(lastMessage.created_at);
  const unreadText = unreadCount > 0 && t('chat.unread', { count: unreadCount });

  return (
    <ListItem
      label={[title, unreadText, preview, time].filter(Boolean).join(', ')}
      leading={peer ? <Avatar name={title} /> : <IconTile icon="business-outline" />}
      title={title}
      subtitle={preview}
      subtitleLineCount={2}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="caption" color={unreadText ? 'primary' : 'muted'}>
            {time}
          </Text>
          <Badge count={unreadCount} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}
