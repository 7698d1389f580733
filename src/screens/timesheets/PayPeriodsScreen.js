import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardHeading,
  Divider,
  EmptyState,
  IconTile,
  Pill,
  QueryState,
  ReasonSheet,
  Screen,
  Stack,
  Text,
  VirtualList,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { ApprovePeriodSheet } from './ApprovePeriodSheet';
import { usePayPeriods } from './usePayPeriods';

function PeriodCard({ period, onReopen }) {
  const { t } = useTranslation();
  const { formatDateRange, formatDateTime, formatRelativeDate } = useFormat();
  const dates = formatDateRange(period.from_date, period.to_date);
  const isLocked = !period.reopened_at;
  const tone = isLocked ? 'success' : 'neutral';

  return (
    <Card>
      <CardHeading
        leading={
          <IconTile icon={isLocked ? 'lock-closed-outline' : 'lock-open-outline'} tone={tone} />
        }
        title={dates}
        subtitle={joinDetails(period.approved_by_name, formatRelativeDate(period.approved_at))}
        trailing={
          <Pill
            tone={tone}
            label={isLocked ? t('timesheets.periods.isLocked') : t('timesheets.periods.isReopened')}
          />
        }
      />
      {isLocked ? (
        <Button
          size="small"
          variant="secondary"
          label={t('timesheets.periods.reopen')}
          accessibilityLabel={t('timesheets.periods.reopenLabel', { dates })}
          onPress={onReopen}
        />
      ) : (
        <>
          <Divider />
          <Stack gap="xs">
            <Text variant="caption" color="muted">
              {joinDetails(
                t('timesheets.periods.reopenedBy', { name: period.reopened_by_name }),
                formatDateTime(period.reopened_at),
              )}
            </Text>
            <Text>{period.reopen_reason}</Text>
          </Stack>
        </>
      )}
    </Card>
  );
}

export function PayPeriodsScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const periods = usePayPeriods();
  const { query, periodToReopen, setPeriodToReopen, setIsApproving } = periods;

  return (
    <Screen
      title={t('timesheets.periods.title')}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      footer={
        <Button label={t('timesheets.periods.approve')} onPress={() => setIsApproving(true)} />
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            variant="plain"
            items={items}
            getSectionTitle={(period) => period.to_date.slice(0, 4)}
            renderItem={(period) => (
              <PeriodCard period={period} onReopen={() => setPeriodToReopen(period)} />
            )}
            empty={
              <EmptyState
                icon="lock-closed-outline"
                title={t('timesheets.periods.emptyTitle')}
                message={t('timesheets.periods.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
          />
        )}
      </QueryState>
      {periods.isApproving && (
        <ApprovePeriodSheet range={periods.defaultRange} onClose={() => setIsApproving(false)} />
      )}
      {periodToReopen && (
        <ReasonSheet
          isRequired
          title={t('timesheets.periods.reopenPeriod')}
          subtitle={formatDateRange(periodToReopen.from_date, periodToReopen.to_date)}
          label={t('timesheets.reason')}
          hint={t('timesheets.periods.reopenHint')}
          submitLabel={t('timesheets.periods.reopenPeriod')}
          onSubmit={periods.reopenSelectedPeriod}
          onClose={() => setPeriodToReopen(null)}
        />
      )}
    </Screen>
  );
}
