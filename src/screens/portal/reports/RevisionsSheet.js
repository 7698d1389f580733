import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Pill, QueryState, Sheet, Skeleton } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { joinDetails } from '../../../lib/text';

import { useReportActions } from './useReportActions';

export function RevisionsSheet({ report, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const { openReport } = useReportActions();
  const args = { siteId: report.site_id, date: report.date, includeSuperseded: true };
  const query = usePagedQuery('listReports', args, { loadAll: true });

  return (
    <Sheet
      title={t('portal.reports.revisions')}
      subtitle={joinDetails(report.site_name, formatDate(report.date))}
      onClose={onClose}
    >
      <QueryState query={query} skeleton={<Skeleton rowCount={2} />}>
        {({ items }) => (
          <ListCard>
            {items
              .filter((item) => item.revision !== null)
              .map((item) => (
                <ListItem
                  key={item.id}
                  icon="document-text-outline"
                  tone={item.superseded_at ? 'neutral' : 'primary'}
                  title={t('portal.reports.revision', { number: item.revision })}
                  subtitle={formatDateTime(item.generated_at)}
                  trailing={
                    !item.superseded_at && (
                      <Pill tone="success" label={t('portal.reports.current')} />
                    )
                  }
                  onPress={() => openReport(item)}
                />
              ))}
          </ListCard>
        )}
      </QueryState>
    </Sheet>
  );
}
