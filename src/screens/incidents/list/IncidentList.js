import { useTranslation } from 'react-i18next';

import { VirtualList } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { IncidentItem } from '../IncidentItem';

/** Groups `incidents` by date, and pages `query`. Further props go to VirtualList. */
export function IncidentList({ incidents, query, ...listProps }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  return (
    <VirtualList
      items={incidents}
      getSectionTitle={({ delivery, occurred_at: occurredAt }) =>
        delivery ? t('incidents.list.onThisPhone') : formatRelativeDate(occurredAt)
      }
      renderItem={(incident) => <IncidentItem incident={incident} />}
      onRefresh={query.refetch}
      onEndReached={query.loadMore}
      isLoadingMore={query.isLoadingMore}
      {...listProps}
    />
  );
}
