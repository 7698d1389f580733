import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ListItem,
  QueryState,
  Screen,
  Stack,
  Text,
  VirtualList,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails, shortenName } from '../../lib/text';

import { TourFilters } from './TourFilters';
import { TourStatusPill } from './TourStatusPill';

function TourItem({ tour, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  return (
    <ListItem
      title={joinDetails(formatTime(tour.started_at), tour.route_name)}
      subtitle={joinDetails(shortenName(tour.guard_name), tour.site_name)}
      trailing={
        <Stack gap="xs" align="flex-end">
          <TourStatusPill status={tour.status} />
          <Text variant="caption" color="muted">
            {t('operations.history.scanCount', {
              scanned: tour.scan_count,
              total: tour.checkpoint_count,
            })}
          </Text>
        </Stack>
      }
      onPress={onPress}
    />
  );
}

export function TourHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const [filters, setFilters] = useState({ siteId: route.params?.siteId });
  const query = usePagedQuery('listTourRuns', filters);
  const emptyReason = filters.siteId || filters.status ? 'noMatches' : 'empty';

  return (
    <Screen
      title={t('operations.history.title')}
      toolbar={<TourFilters filters={filters} onChange={setFilters} />}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
    >
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            items={items}
            getSectionTitle={(tour) => formatRelativeDate(tour.started_at)}
            renderItem={(tour) => (
              <TourItem
                tour={tour}
                onPress={() => navigation.navigate('TourDetail', { tourRunId: tour.id })}
              />
            )}
            empty={
              <EmptyState
                icon="footsteps-outline"
                title={t(`operations.history.${emptyReason}.title`)}
                message={t(`operations.history.${emptyReason}.message`)}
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
