import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, SegmentedControl, VirtualList } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';

import { MessageReportCard } from './MessageReportCard';

export function MessageReportsScreen() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const query = usePagedQuery('listMessageReports', { isOpen });

  return (
    <Screen
      title={t('chat.reports.title')}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      toolbar={
        <SegmentedControl
          label={t('chat.reports.title')}
          options={[
            { value: true, label: t('chat.reports.open') },
            { value: false, label: t('chat.reports.decided') },
          ]}
          value={isOpen}
          onChange={setIsOpen}
        />
      }
    >
      <QueryState query={{ ...query, data: query.currentData }}>
        {({ items }) => (
          <VirtualList
            variant="plain"
            items={items}
            renderItem={(report) => <MessageReportCard report={report} />}
            empty={
              <EmptyState
                icon="flag-outline"
                title={isOpen ? t('chat.reports.emptyOpen') : t('chat.reports.emptyDecided')}
                message={t('chat.reports.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
          />
        )}
      </QueryState>
    </Screen>
  );
}
