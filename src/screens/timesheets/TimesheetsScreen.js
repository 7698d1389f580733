import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  NoResults,
  QueryState,
  Screen,
  SearchField,
  SegmentedControl,
  VirtualList,
} from '../../components';

import { ApprovePeriodSheet } from './ApprovePeriodSheet';
import { ExportSheet } from './ExportSheet';
import { TotalsRow } from './TotalsRow';
import { useTimesheets } from './useTimesheets';
import { WeekSwitcher } from './WeekSwitcher';
import { WeekTotals } from './WeekTotals';

export function TimesheetsScreen({ navigation }) {
  const { t } = useTranslation();
  const timesheets = useTimesheets();
  const { week, query, grouping, searchText, openSheet, setOpenSheet } = timesheets;
  const openPeriods = () => navigation.navigate('PayPeriods');
  const closeSheet = () => setOpenSheet(null);

  function renderRow(row) {
    if (grouping === 'sites') {
      const { site_name: name, client_name: clientName } = row;
      return <TotalsRow totals={row} title={name} subtitle={clientName} icon="business-outline" />;
    }
    const params = { guardId: row.guard_id, date: week.range.fromDate };
    return (
      <TotalsRow
        totals={row}
        title={row.guard_name}
        leading={<Avatar name={row.guard_name} />}
        onPress={() => navigation.navigate('GuardTimesheet', params)}
      />
    );
  }

  const renderHeader = (overview) => (
    <>
      <WeekTotals
        totals={overview}
        onOpenUnresolved={() => navigation.navigate('ReviewQueue')}
        onOpenPeriods={openPeriods}
      />
      <SegmentedControl
        label={t('timesheets.grouping.label')}
        options={[
          { value: 'guards', label: t('timesheets.grouping.guards') },
          { value: 'sites', label: t('timesheets.grouping.sites') },
        ]}
        value={grouping}
        onChange={timesheets.setGrouping}
      />
    </>
  );

  return (
    <Screen
      title={t('timesheets.title')}
      isScrollable={false}
      isRefreshing={query.isFetching && Boolean(query.data)}
      actions={
        <>
          <IconButton
            variant="plain"
            icon="lock-closed-outline"
            label={t('timesheets.periods.title')}
            onPress={openPeriods}
          />
          <IconButton
            variant="plain"
            icon="share-outline"
            label={t('timesheets.export.title')}
            onPress={() => setOpenSheet('export')}
          />
        </>
      }
      toolbar={
        <>
          <WeekSwitcher week={week} />
          {timesheets.isSearchable && (
            <SearchField value={searchText} onChange={timesheets.setSearchText} />
          )}
        </>
      }
      footer={
        timesheets.canApprove && (
          <Button
            icon="checkmark"
            label={t('timesheets.periods.approveWeek')}
            onPress={() => setOpenSheet('approval')}
          />
        )
      }
    >
      <QueryState query={query}>
        {(overview) => (
          <VirtualList
            items={timesheets.rows}
            getKey={(row) => row.guard_id ?? row.site_id}
            renderItem={renderRow}
            header={overview.guards.length + overview.sites.length > 0 && renderHeader(overview)}
            empty={
              searchText ? (
                <NoResults />
              ) : (
                <EmptyState
                  icon="time-outline"
                  title={t('timesheets.emptyTitle')}
                  message={t('timesheets.emptyMessage')}
                />
              )
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      {openSheet === 'export' && <ExportSheet range={week.range} onClose={closeSheet} />}
      {openSheet === 'approval' && <ApprovePeriodSheet range={week.range} onClose={closeSheet} />}
    </Screen>
  );
}
