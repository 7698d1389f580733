import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, QueryState, Screen } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { NO_FILTERS } from '../../lib/schedule/shifts';

import { BulkResultSheet } from './BulkResultSheet';
import { EmptyWeekCard } from './EmptyWeekCard';
import { NoSitesState } from './NoSitesState';
import { ScheduleBoard } from './ScheduleBoard';
import { ScheduleFilters } from './ScheduleFilters';
import { ScheduleFooter } from './ScheduleFooter';
import { ScheduleMenu } from './ScheduleMenu';
import { ScheduleToolbar } from './ScheduleToolbar';
import { useSchedule } from './useSchedule';
import { useWeekActions } from './useWeekActions';

function ScheduleContent({ state }) {
  const { t } = useTranslation();
  const { schedule, visibleSchedule, summary } = state;
  if (schedule.sites.length === 0) return <NoSitesState />;
  if (visibleSchedule.sites.length === 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('common.noResults')}
        actionLabel={t('schedule.filters.clear')}
        onAction={() => state.setFilters(NO_FILTERS)}
      />
    );
  }
  return (
    <>
      {summary.shiftCount === 0 && state.view === 'week' && <EmptyWeekCard />}
      <ScheduleBoard
        view={state.view}
        date={state.date}
        week={state.week}
        schedule={schedule}
        visibleSchedule={visibleSchedule}
        onOpenDay={state.openDay}
        onRefresh={state.query.refetch}
        {...state.dropHandlers}
      />
    </>
  );
}

export function ScheduleScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const state = useSchedule();
  const actions = useWeekActions(state);
  const [areFiltersShown, setAreFiltersShown] = useState(false);
  const { week, query, schedule, summary, filters } = state;
  const { bulkResult } = actions;

  return (
    <Screen
      title={t('schedule.title')}
      eyebrow={formatDateRange(week.dates[0], week.dates[week.dates.length - 1])}
      isScrollable={false}
      isFullWidth
      isRefreshing={query.isFetching && Boolean(schedule)}
      actions={
        <>
          <IconButton
            icon="funnel-outline"
            label={t('schedule.filters.title')}
            aria-expanded={areFiltersShown}
            badgeCount={Object.values(filters).filter(Boolean).length}
            onPress={() => setAreFiltersShown(!areFiltersShown)}
          />
          <ScheduleMenu state={state} actions={actions} />
          <IconButton icon="add" label={t('schedule.newShift')} onPress={actions.addShift} />
        </>
      }
      toolbar={
        <>
          <ScheduleToolbar state={state} />
          {areFiltersShown && query.data && (
            <ScheduleFilters schedule={query.data} filters={filters} onChange={state.setFilters} />
          )}
        </>
      }
      footer={schedule?.sites.length > 0 && <ScheduleFooter summary={summary} actions={actions} />}
    >
      <QueryState query={{ ...query, data: schedule }}>
        {() => <ScheduleContent state={state} />}
      </QueryState>
      {bulkResult.result && (
        <BulkResultSheet result={bulkResult.result} onClose={bulkResult.dismissResult} />
      )}
    </Screen>
  );
}
