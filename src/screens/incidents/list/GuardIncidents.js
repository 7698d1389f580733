import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, QueryState, Screen } from '../../../components';
import { useDraft } from '../../../hooks/useDraft';
import { INCIDENT_DRAFT_KEY } from '../../../lib/incidents';
import { useOwnIncidents } from '../useOwnIncidents';

import { IncidentList } from './IncidentList';

export function GuardIncidents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, incidents } = useOwnIncidents();
  const { draft } = useDraft(INCIDENT_DRAFT_KEY);
  const isHistoryMissing = !query.data && Boolean(query.error);

  return (
    <Screen
      title={t('incidents.title')}
      eyebrow={t('incidents.list.ownEyebrow')}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      toolbar={
        <Button
          icon={draft ? 'create-outline' : 'add'}
          label={draft ? t('incidents.list.continueDraft') : t('incidents.report')}
          onPress={() => navigation.navigate('IncidentForm')}
        />
      }
    >
      {incidents.length > 0 ? (
        <IncidentList
          incidents={incidents}
          query={query}
          header={isHistoryMissing && <Banner message={t('incidents.list.historyMissing')} />}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <IncidentList
              incidents={incidents}
              query={query}
              empty={
                <EmptyState
                  icon="document-text-outline"
                  title={t('incidents.list.emptyTitle')}
                  message={t('incidents.list.ownEmptyMessage')}
                />
              }
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
