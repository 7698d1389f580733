import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DateTile,
  EmptyState,
  IconButton,
  ListCard,
  ListItem,
  Pill,
  QueryState,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import { joinDetails } from '../../lib/text';

import { DayChart } from './DayChart';
import { EntryPills } from './EntryPills';
import { ExportSheet } from './ExportSheet';
import { useGuardTimesheet } from './useGuardTimesheet';
import { useTimesheetFormat } from './useTimesheetFormat';
import { WeekSwitcher } from './WeekSwitcher';
import { WeekTotals } from './WeekTotals';

function EntryRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { formatSpan, formatDuration } = useTimesheetFormat();
  const breakText =
    entry.break_minutes >= 1 &&
    t('timesheets.breakLength', { minutes: Math.floor(entry.break_minutes) });
  return (
    <ListItem
      leading={<DateTile date={entry.check_in_at} />}
      title={formatSpan(entry.check_in_at, entry.check_out_at)}
      subtitle={entry.site_name}
      onPress={onPress}
    >
      {entry.state === 'counted' && (
        <Text variant="caption" color="muted">
          <Text variant="caption" weight="semibold">
            {formatDuration(entry.worked_minutes)}
          </Text>
          {breakText ? ` · ${breakText}` : null}
        </Text>
      )}
      <EntryPills entry={entry} />
    </ListItem>
  );
}

function MissedShiftRow({ shift, correction, onPress }) {
  const { t } = useTranslation();
  const { formatSpan } = useTimesheetFormat();
  return (
    <ListItem
      leading={<DateTile date={shift.start_at} tone="danger" />}
      title={t('timesheets.noCheckIn')}
      subtitle={joinDetails(shift.site_name, formatSpan(shift.start_at, shift.end_at))}
      onPress={onPress}
    >
      {correction && (
        <Row>
          <Pill
            tone={correction.status === 'pending' ? 'warning' : 'danger'}
            label={t(`timesheets.correction.statuses.${correction.status}`)}
          />
        </Row>
      )}
      {correction?.decision_reason ? (
        <Text variant="caption">{correction.decision_reason}</Text>
      ) : null}
    </ListItem>
  );
}

export function GuardTimesheetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [isExporting, setIsExporting] = useState(false);
  const timesheet = useGuardTimesheet(route.params);
  const { week, query, rows, isOwn } = timesheet;

  const renderRow = ({ id, entry, missedShift }) =>
    entry ? (
      <EntryRow
        key={id}
        entry={entry}
        onPress={() => navigation.navigate('TimeEntryDetail', { timeEntryId: id })}
      />
    ) : (
      <MissedShiftRow
        key={id}
        shift={missedShift}
        correction={timesheet.findCorrection(id)}
        onPress={timesheet.getMissedShiftAction(missedShift)}
      />
    );

  return (
    <Screen
      title={isOwn ? t('timesheets.ownTitle') : (timesheet.guardName ?? t('timesheets.title'))}
      isRefreshing={query.isFetching && Boolean(query.data)}
      onRefresh={query.refetch}
      actions={
        <IconButton
          variant="plain"
          icon="share-outline"
          label={t('timesheets.export.title')}
          onPress={() => setIsExporting(true)}
        />
      }
      toolbar={<WeekSwitcher week={week} />}
    >
      <QueryState query={query}>
        {(totals) => (
          <>
            <WeekTotals totals={totals} />
            <DayChart days={totals.days} breakMinutes={totals.break_minutes} />
            {rows.length > 0 ? (
              <Section
                title={t('timesheets.entries')}
                hint={isOwn && !totals.is_locked ? t('timesheets.ownHint') : undefined}
              >
                <ListCard>{rows.map(renderRow)}</ListCard>
              </Section>
            ) : (
              <EmptyState
                icon="time-outline"
                title={t('timesheets.emptyTitle')}
                message={t('timesheets.noEntriesMessage')}
              />
            )}
          </>
        )}
      </QueryState>
      {isExporting && (
        <ExportSheet
          range={week.range}
          guardId={timesheet.guardId}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
