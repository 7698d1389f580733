import { useTranslation } from 'react-i18next';

import { Button, Card, ListCard, QueryState, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { IncidentItem } from '../../incidents/IncidentItem';

const PAGE_SIZE = 5;

export function SiteIncidents({ siteId, fromDate }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const query = usePagedQuery('listIncidents', { siteId, fromDate, limit: PAGE_SIZE });

  return (
    <QueryState query={query} skeleton={<Skeleton rowCount={1} />}>
      {({ items }) =>
        items.length === 0 ? (
          <Card>
            <Text color="muted">{t('portal.site.noIncidents')}</Text>
          </Card>
        ) : (
          <>
            <ListCard>
              {items.map((incident) => (
                <IncidentItem
                  key={incident.id}
                  incident={incident}
                  subtitle={formatRelativeDate(incident.occurred_at)}
                />
              ))}
            </ListCard>
            {query.hasMore && (
              <Button
                variant="secondary"
                label={t('portal.site.moreIncidents')}
                onPress={query.loadMore}
              />
            )}
          </>
        )
      }
    </QueryState>
  );
}
