import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  QueryState,
  Screen,
  SegmentedControl,
  VirtualList,
} from '../../components';
import { joinDetails } from '../../lib/text';

import { RejectedItemsCard } from './RejectedItemsCard';
import { FlaggedEntryCard, PendingCorrectionCard } from './reviewCards';
import { useReviewQueue } from './useReviewQueue';

export function ReviewQueueScreen({ route }) {
  const { t } = useTranslation();
  const { segments, segment, nextSegment, setSegment, query, items, canDecide } = useReviewQueue(
    route.params?.segment,
  );
  const getSegmentLabel = (name) => t(`timesheets.review.segments.${name}.label`);
  const segmentOptions = segments.map(({ name, count }) => ({
    value: name,
    label: joinDetails(getSegmentLabel(name), count),
  }));

  // The key keeps a recycled row from showing the busy state of another item.
  function renderCard(item) {
    switch (segment) {
      case 'corrections':
        return <PendingCorrectionCard key={item.id} correction={item} canDecide={canDecide} />;
      case 'entries':
        return <FlaggedEntryCard key={item.id} entry={item} canDecide={canDecide} />;
      default:
        return <RejectedItemsCard key={item.id} group={item} canDecide={canDecide} />;
    }
  }

  return (
    <Screen
      title={t('timesheets.review.title')}
      isScrollable={false}
      isRefreshing={query.isFetching && Boolean(query.data)}
      toolbar={
        <SegmentedControl
          label={t('timesheets.review.title')}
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
            items={items}
            renderItem={renderCard}
            header={
              !canDecide &&
              items.length > 0 && <Banner message={t('timesheets.review.adminOnly')} />
            }
            empty={
              <EmptyState
                icon="checkmark-done-outline"
                tone="success"
                title={
                  nextSegment
                    ? t('timesheets.review.segmentDone')
                    : t('timesheets.review.emptyTitle')
                }
                message={t(`timesheets.review.segments.${segment}.empty`)}
                actionLabel={
                  nextSegment && t('timesheets.review.next', { name: getSegmentLabel(nextSegment) })
                }
                onAction={nextSegment && (() => setSegment(nextSegment))}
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
