import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  NoResults,
  QueryState,
  Screen,
  SearchField,
  VirtualList,
} from '../../components';
import { matchesSearch } from '../../lib/text';

import { ConversationRow } from './ConversationRow';
import { PeopleSheet } from './PeopleSheet';
import { useConversations } from './useConversations';

const MAX_COUNT_WITHOUT_SEARCH = 7;

export function ChatScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useConversations();
  const [searchText, setSearchText] = useState('');
  const [isChoosingPerson, setIsChoosingPerson] = useState(false);
  const hasSearch = query.items.length > MAX_COUNT_WITHOUT_SEARCH || searchText !== '';

  const emptyState = searchText ? (
    <NoResults />
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.emptyTitle')}
      message={t('chat.emptyMessage')}
      actionLabel={t('chat.newConversation')}
      onAction={() => setIsChoosingPerson(true)}
    />
  );

  return (
    <Screen
      title={t('chat.title')}
      eyebrow={t('chat.eyebrow')}
      isScrollable={false}
      isRefreshing={query.isFetching && Boolean(query.error)}
      toolbar={hasSearch && <SearchField value={searchText} onChange={setSearchText} />}
      actions={
        <IconButton
          icon="create-outline"
          label={t('chat.newConversation')}
          onPress={() => setIsChoosingPerson(true)}
        />
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            items={items.filter(({ title }) => matchesSearch(searchText, title))}
            renderItem={(conversation) => (
              <ConversationRow
                conversation={conversation}
                onPress={() =>
                  navigation.navigate('Conversation', { conversationId: conversation.id })
                }
              />
            )}
            empty={emptyState}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      {isChoosingPerson && (
        <PeopleSheet
          title={t('chat.newConversation')}
          endpointName="listChatContacts"
          onSelect={(person) => navigation.navigate('Conversation', { userId: person.id })}
          onClose={() => setIsChoosingPerson(false)}
        />
      )}
    </Screen>
  );
}
