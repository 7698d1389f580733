import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSiteQuery } from '../../api/generated/endpoints';
import { Button, EmptyState, QueryState, Screen, VirtualList } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';

import { HandoverNoteCard } from './HandoverNoteCard';
import { HandoverNoteSheet } from './HandoverNoteSheet';
import { useSiteBriefing } from './useSiteBriefing';

function NoteListScreen({ siteName, query, notes, footer, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('instructions.handover.title')}
      eyebrow={siteName}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      footer={footer}
    >
      <QueryState query={query}>
        {() => (
          <VirtualList
            variant="plain"
            items={notes}
            renderItem={(note) => <HandoverNoteCard note={note} />}
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
            empty={
              <EmptyState
                icon="swap-horizontal-outline"
                tone="accent"
                title={t('instructions.handover.emptyTitle')}
                message={t('instructions.handover.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
      {children}
    </Screen>
  );
}

function GuardNotes({ siteId }) {
  const { t } = useTranslation();
  const { query, siteName, handoverNotes } = useSiteBriefing(siteId);
  const [isWriting, setIsWriting] = useState(false);
  return (
    <NoteListScreen
      siteName={siteName}
      query={query}
      notes={handoverNotes}
      footer={
        <Button
          icon="create-outline"
          label={t('instructions.handover.write')}
          onPress={() => setIsWriting(true)}
        />
      }
    >
      {isWriting && <HandoverNoteSheet siteId={siteId} onClose={() => setIsWriting(false)} />}
    </NoteListScreen>
  );
}

function PlannerNotes({ siteId }) {
  const { data: site } = useGetSiteQuery({ siteId });
  const query = usePagedQuery('listHandoverNotes', { siteId });
  return <NoteListScreen siteName={site?.name} query={query} notes={query.items} />;
}

export function HandoverNotesScreen({ route }) {
  const { role } = useCurrentUser();
  const Notes = role === 'guard' ? GuardNotes : PlannerNotes;
  return <Notes siteId={route.params.siteId} />;
}
