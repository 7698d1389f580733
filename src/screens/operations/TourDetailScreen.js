import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetTourRunQuery, useListAlertsQuery } from '../../api/generated/endpoints';
import {
  Avatar,
  ListCard,
  ListItem,
  Pill,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  StatTile,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';
import { getMinutesBetween } from '../../lib/time';
import { AlertItem } from '../alerts/AlertItem';
import { getStatusPill } from '../alerts/alertPresentation';

import { TourStatusPill } from './TourStatusPill';
import { TourStepItem } from './TourStepItem';

function TourSummary({ tour }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatDuration } = useFormat();
  const skippedCount = tour.steps.filter((step) => step.state === 'skipped').length;
  return (
    <>
      <Stack gap="xs">
        <Row>
          <TourStatusPill status={tour.status} />
        </Row>
        <Text role="heading" variant="display">
          {tour.route_name}
        </Text>
        <Text color="muted">{joinDetails(tour.site_name, formatDateTime(tour.started_at))}</Text>
      </Stack>
      <Row>
        <StatTile
          tone="success"
          value={`${tour.scan_count} / ${tour.checkpoint_count}`}
          label={t('operations.detail.scanned')}
        />
        <StatTile
          tone={skippedCount > 0 ? 'danger' : 'neutral'}
          value={skippedCount}
          label={t('operations.detail.skipped')}
        />
        {tour.ended_at && (
          <StatTile
            value={formatDuration(getMinutesBetween(tour.started_at, tour.ended_at))}
            label={t('operations.detail.duration')}
          />
        )}
      </Row>
      <ListCard>
        <ListItem
          leading={<Avatar name={tour.guard_name} />}
          title={tour.guard_name}
          subtitle={t('common.callOrMessage')}
          onPress={() => navigation.navigate('StaffDetail', { userId: tour.guard_id })}
        />
      </ListCard>
    </>
  );
}

function TourAlerts({ tourRunId }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const alerts = useListAlertsQuery({ tourRunId }).currentData?.items ?? [];
  if (alerts.length === 0) return null;
  return (
    <Section title={t('operations.detail.alerts')}>
      <ListCard>
        {alerts.map((alert) => (
          <AlertItem
            key={alert.id}
            alert={alert}
            subtitle={formatTime(alert.occurred_at)}
            trailing={<Pill {...getStatusPill(t, alert)} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function TourDetailScreen({ route }) {
  const { t } = useTranslation();
  const { tourRunId } = route.params;
  const query = useGetTourRunQuery({ tourRunId });

  return (
    <Screen
      title={t('operations.detail.title')}
      onRefresh={query.refetch}
      isRefreshing={query.isFetching && !query.isLoading}
    >
      <QueryState query={query}>
        {(tour) => (
          <>
            <TourSummary tour={tour} />
            <Section
              title={t('operations.detail.checkpoints')}
              hint={t('operations.detail.maxGap', { minutes: tour.max_gap_min })}
            >
              <ListCard>
                {tour.steps.map((step) => (
                  <TourStepItem key={step.checkpoint_index} step={step} tour={tour} />
                ))}
              </ListCard>
            </Section>
            <TourAlerts tourRunId={tourRunId} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
