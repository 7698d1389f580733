import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, QueryState, Screen, VirtualList } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useClientLabel } from '../useClientLabel';

import { ReportFilters } from './ReportFilters';
import { ReportItem } from './ReportItem';
import { ReportRequestSheet } from './ReportRequestSheet';
import { RevisionsSheet } from './RevisionsSheet';

function NoReports({ isFiltered, onClearFilters }) {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('portal.reports.noMatchTitle')}
      message={t('portal.reports.noMatchMessage')}
      actionLabel={t('portal.reports.clearFilters')}
      onAction={onClearFilters}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={t('portal.reports.emptyTitle')}
      message={t('portal.reports.emptyMessage')}
    />
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const isPlanner = useCurrentUser().role !== 'client';
  const [filters, setFilters] = useState({});
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  const [revisedReport, setRevisedReport] = useState(null);
  const query = usePagedQuery('listReports', filters);
  const { items: sites } = usePagedQuery('listSites', {}, { loadAll: true });
  const siteOptions = sites.map(({ id, name }) => ({ value: id, label: name }));
  const isFiltered = Boolean(filters.siteId || filters.date);

  return (
    <Screen
      title={t('portal.reports.title')}
      eyebrow={useClientLabel()}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      actions={
        <IconButton
          icon="add"
          variant={isPlanner ? 'plain' : 'outlined'}
          label={t('portal.request.title')}
          onPress={() => setIsRequestOpen(true)}
        />
      }
      toolbar={
        (isFiltered || query.items.length > 0) && (
          <ReportFilters filters={filters} siteOptions={siteOptions} onChange={setFilters} />
        )
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            items={items}
            getSectionTitle={(report) => formatRelativeDate(report.date)}
            renderItem={(report) => (
              <ReportItem
                report={report}
                onShowRevisions={
                  isPlanner && report.revision > 1 ? () => setRevisedReport(report) : undefined
                }
              />
            )}
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
            empty={<NoReports isFiltered={isFiltered} onClearFilters={() => setFilters({})} />}
          />
        )}
      </QueryState>
      {isRequestOpen && (
        <ReportRequestSheet
          siteId={filters.siteId}
          siteOptions={siteOptions}
          onClose={() => setIsRequestOpen(false)}
        />
      )}
      {revisedReport && (
        <RevisionsSheet report={revisedReport} onClose={() => setRevisedReport(null)} />
      )}
    </Screen>
  );
}
