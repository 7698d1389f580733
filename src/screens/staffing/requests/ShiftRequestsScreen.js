import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, SegmentedControl, VirtualList } from '../../../components';

import { RequestCard } from './RequestCard';
import { useShiftRequests } from './useShiftRequests';

export function ShiftRequestsScreen() {
  const { t } = useTranslation();
  const { segment, setSegment, isGuard, query, requests, getGroup } = useShiftRequests();
  const segmentOptions = ['open', 'closed'].map((value) => ({
    value,
    label: t(`staffing.requests.segments.${value}`),
  }));
  const getSectionTitle = (request) => t(`staffing.requests.groups.${getGroup(request)}`);

  return (
    <Screen
      title={t('staffing.requests.title')}
      isScrollable={false}
      isRefreshing={query.isFetching && Boolean(query.data)}
      toolbar={
        <SegmentedControl
          label={t('staffing.requests.title')}
          options={segmentOptions}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      <QueryState query={query}>
        {() => (
          <VirtualList
            key={segment}
            variant="plain"
            items={requests}
            renderItem={(request) => <RequestCard key={request.id} request={request} />}
            getSectionTitle={getGroup ? getSectionTitle : undefined}
            empty={
              <EmptyState
                icon="swap-horizontal-outline"
                title={t(`staffing.requests.emptyTitles.${segment}`)}
                message={
                  isGuard ? t('staffing.requests.guardHint') : t('staffing.requests.plannerHint')
                }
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
