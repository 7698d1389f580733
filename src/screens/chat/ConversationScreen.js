import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, QueryState, Screen, Stack, Text } from '../../components';

import { Composer } from './Composer';
import { MessageActionSheet } from './MessageActionSheet';
import { MessageList } from './MessageList';
import { PeopleSheet } from './PeopleSheet';
import { TypingIndicator } from './TypingIndicator';
import { useConversation } from './useConversation';
import { useConversationActions } from './useConversationActions';
import { useMessages } from './useMessages';
import { useReadReceipt } from './useReadReceipt';

function ConversationFooter({ conversation, actions }) {
  const { t } = useTranslation();
  const { id, title, can_send: canSend, is_blocked: isBlocked } = conversation;
  if (canSend) return <Composer conversationId={id} onSend={actions.send} />;
  return (
    <>
      <Text color="muted" align="center">
        {isBlocked ? t('chat.block.notice', { name: title }) : t('chat.closed')}
      </Text>
      {isBlocked && (
        <Button variant="secondary" label={t('chat.block.undo')} onPress={actions.unblock} />
      )}
    </>
  );
}

function GroupMembersButton({ conversationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon="people-outline"
        label={t('chat.members')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeopleSheet
          title={t('chat.members')}
          subtitle={t('chat.membersHint')}
          endpointName="listConversationMembers"
          args={{ conversationId }}
          onSelect={(person) => navigation.push('Conversation', { userId: person.id })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ConversationView({ conversation }) {
  const { t } = useTranslation();
  const { id, title, peer } = conversation;
  const { query, lastReceivedId, isLoadingOlder, loadOlder } = useMessages(conversation);
  const actions = useConversationActions(conversation);
  const [selectedRow, setSelectedRow] = useState(null);
  useReadReceipt(id, lastReceivedId);

  const blockButton = conversation.can_send && (
    <IconButton
      variant="plain"
      icon="ban-outline"
      label={t('chat.block.action', { name: title })}
      onPress={actions.block}
    />
  );

  return (
    <Screen
      title={title}
      eyebrow={peer ? t(`common.roles.${peer.role}`) : t('chat.siteGroup')}
      isScrollable={false}
      isPadded={!query.data}
      actions={peer ? blockButton : <GroupMembersButton conversationId={id} />}
      footer={<ConversationFooter conversation={conversation} actions={actions} />}
    >
      <Stack gap="xs" flex>
        <QueryState query={query}>
          {(rows) => (
            <MessageList
              rows={rows}
              isInGroup={!peer}
              isLoadingOlder={isLoadingOlder}
              onLoadOlder={loadOlder}
              onSelect={setSelectedRow}
            />
          )}
        </QueryState>
        <TypingIndicator conversationId={id} />
      </Stack>
      {selectedRow && (
        <MessageActionSheet
          row={selectedRow}
          actions={actions}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </Screen>
  );
}

/** The route takes `conversationId`, or `userId` for a one-to-one conversation. */
export function ConversationScreen({ route }) {
  const { t } = useTranslation();
  const query = useConversation(route.params);

  if (query.data) return <ConversationView key={query.data.id} conversation={query.data} />;
  return (
    <Screen title={t('chat.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
