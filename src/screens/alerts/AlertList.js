import { useTranslation } from 'react-i18next';

import { EmptyState, Pill, QueryState, VirtualList } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../lib/text';

import { AlertItem } from './AlertItem';
import { getSiteLabel, getStatusPill } from './alertPresentation';

/**
 * Alarms and the other alerts by day, for `<Screen isScrollable={false}>`.
 *
 * @param {{ filters: { clientId?: string, siteId?: string, status?: string, fromDate?: string,
 *   toDate?: string } }} props
 */
export function AlertList({ filters }) {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDate } = useFormat();
  const query = usePagedQuery('listAlerts', filters);
  const emptyReason = Object.values(filters).some(Boolean) ? 'noMatches' : 'empty';

  return (
    <QueryState query={query}>
      {({ items }) => (
        <VirtualList
          items={items}
          getSectionTitle={(alert) => formatRelativeDate(alert.created_at)}
          renderItem={(alert) => (
            <AlertItem
              alert={alert}
              subtitle={joinDetails(formatTime(alert.created_at), getSiteLabel(t, alert))}
              trailing={<Pill {...getStatusPill(t, alert)} />}
            />
          )}
          empty={
            <EmptyState
              icon="shield-checkmark-outline"
              title={t(`alerts.list.${emptyReason}.title`)}
              message={t(`alerts.list.${emptyReason}.message`)}
            />
          }
          onRefresh={query.refetch}
          onEndReached={query.loadMore}
          isLoadingMore={query.isLoadingMore}
        />
      )}
    </QueryState>
  );
}
