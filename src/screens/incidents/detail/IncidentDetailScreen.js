import { useTranslation } from 'react-i18next';

import { useGetIncidentQuery } from '../../../api/generated/endpoints';
import { Button, QueryState, Screen, Skeleton } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOwnIncidents } from '../useOwnIncidents';

import { IncidentContent } from './IncidentContent';
import { useShareIncident } from './useShareIncident';

/** `localIncident` is a copy that the phone already has. It replaces the request. */
function IncidentDetail({ incidentId, localIncident, onRefresh }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useGetIncidentQuery({ incidentId }, { skip: Boolean(localIncident) });
  const shareIncident = useShareIncident();
  const incident = localIncident ?? query.currentData;
  const canShare = role !== 'guard' && Boolean(incident?.description);

  return (
    <Screen
      title={
        incident?.number
          ? t('incidents.numberedTitle', { number: incident.number })
          : t('incidents.detail.title')
      }
      onRefresh={localIncident ? onRefresh : query.refetch}
      isRefreshing={query.isFetching && Boolean(incident)}
      footer={
        canShare && (
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('incidents.detail.share')}
            onPress={() => shareIncident(incident)}
          />
        )
      }
    >
      {localIncident ? (
        <IncidentContent incident={localIncident} />
      ) : (
        <QueryState query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
          {(data) => <IncidentContent incident={data} />}
        </QueryState>
      )}
    </Screen>
  );
}

function OwnIncidentDetail({ incidentId }) {
  const { query, incidents } = useOwnIncidents();
  return (
    <IncidentDetail
      incidentId={incidentId}
      localIncident={incidents.find(({ id }) => id === incidentId)}
      onRefresh={query.refetch}
    />
  );
}

export function IncidentDetailScreen({ route }) {
  const { role } = useCurrentUser();
  const Detail = role === 'guard' ? OwnIncidentDetail : IncidentDetail;
  return <Detail incidentId={route.params.incidentId} />;
}
