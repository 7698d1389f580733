import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  Card,
  CardHeading,
  Divider,
  QueryState,
  Row,
  Screen,
  Stack,
} from '../../components';
import { useCompany } from '../../hooks/useCompany';

import { EntryFlags, EntryPositions } from './EntryEvidence';
import { CorrectionCard, EntryHistory } from './EntryHistory';
import { canAcceptEntry, useAcceptEntry } from './useAcceptEntry';
import { useTimeEntryDetail } from './useTimeEntryDetail';
import { useTimesheetFormat } from './useTimesheetFormat';
import { ValueRow } from './ValueRow';

function SummaryCard({ record }) {
  const { t } = useTranslation();
  const { formatSpan, formatDuration } = useTimesheetFormat();
  const areBreaksPaid = useCompany().breaks_paid;
  return (
    <Card>
      <CardHeading
        leading={<Avatar name={record.guard_name} />}
        title={record.guard_name}
        subtitle={record.site_name}
      />
      <Divider />
      <Stack gap="sm">
        <ValueRow
          label={t('timesheets.planned')}
          value={formatSpan(record.planned_start_at, record.planned_end_at)}
        />
        <ValueRow
          label={t('timesheets.detail.recorded')}
          value={formatSpan(record.check_in_at, record.check_out_at)}
        />
        {record.breaks.map((row) => (
          <ValueRow
            key={row.start_at}
            label={areBreaksPaid ? t('timesheets.paidBreak') : t('timesheets.unpaidBreak')}
            value={formatSpan(row.start_at, row.end_at)}
          />
        ))}
      </Stack>
      <Divider />
      <ValueRow
        label={t('timesheets.worked')}
        value={
          record.state === 'counted'
            ? formatDuration(record.worked_minutes)
            : t('timesheets.detail.notCounted')
        }
      />
    </Card>
  );
}

function AdminActions({ record, canEdit, onEdit }) {
  const { t } = useTranslation();
  const acceptEntry = useAcceptEntry();
  const canAccept = canAcceptEntry(record);
  return (
    <Row>
      {canEdit && (
        <Button
          flex
          variant={canAccept ? 'secondary' : 'primary'}
          label={record.check_out_at ? t('timesheets.form.edit') : t('timesheets.form.close')}
          onPress={onEdit}
        />
      )}
      {canAccept && (
        <Button
          flex
          icon="checkmark"
          label={t('timesheets.review.accept')}
          onPress={() => acceptEntry(record)}
        />
      )}
    </Row>
  );
}

export function TimeEntryDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useTimesheetFormat();
  const { timeEntryId } = route.params;
  const { query, pendingCorrections, isAdmin, canEdit, canRequestCorrection } =
    useTimeEntryDetail(timeEntryId);

  function renderFooter(record) {
    if (canRequestCorrection) {
      const openForm = () => navigation.navigate('CorrectionForm', { timeEntryId });
      return (
        <Button variant="secondary" label={t('timesheets.correction.title')} onPress={openForm} />
      );
    }
    if (canEdit || (isAdmin && canAcceptEntry(record))) {
      const openForm = () => navigation.navigate('TimeEntryForm', { entry: record });
      return <AdminActions record={record} canEdit={canEdit} onEdit={openForm} />;
    }
    return null;
  }

  return (
    <Screen
      title={query.data ? formatDate(query.data.check_in_at, 'long') : t('timesheets.detail.title')}
      isRefreshing={query.isFetching && !query.isLoading}
      onRefresh={query.refetch}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryState query={query}>
        {(record) => (
          <>
            {record.state !== 'counted' && (
              <Banner
                tone={record.state === 'open' && !record.needs_review ? 'primary' : 'warning'}
                message={t(`timesheets.states.${record.state}.description`)}
              />
            )}
            {record.is_locked && (
              <Banner tone="success" icon="lock-closed" message={t('timesheets.locked')} />
            )}
            <SummaryCard record={record} />
            {pendingCorrections.map((correction) => (
              <CorrectionCard key={correction.id} correction={correction} canDecide={isAdmin} />
            ))}
            <EntryFlags record={record} />
            <EntryHistory record={record} />
            <EntryPositions record={record} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
