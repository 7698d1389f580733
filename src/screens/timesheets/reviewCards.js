import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  CardHeading,
  Icon,
  Pill,
  Row,
  Text,
  Touchable,
} from '../../components';
import { joinDetails } from '../../lib/text';

import { CorrectionActions } from './CorrectionActions';
import { EntryPills } from './EntryPills';
import { RequestedChanges } from './TimeChanges';
import { canAcceptEntry, useAcceptEntry } from './useAcceptEntry';
import { useTimesheetFormat } from './useTimesheetFormat';
import { ValueRow } from './ValueRow';

/** Names the guard and the shift of an entry or request, and opens the entry if there is one. */
function ShiftHeading({ row, timeEntryId }) {
  const navigation = useNavigation();
  const { formatDate, formatSpan } = useTimesheetFormat();
  const heading = (
    <CardHeading
      leading={<Avatar name={row.guard_name} />}
      title={row.guard_name}
      subtitle={`${row.site_name}\n${joinDetails(
        formatDate(row.planned_start_at),
        formatSpan(row.planned_start_at, row.planned_end_at),
      )}`}
      trailing={timeEntryId && <Icon name="chevron-forward" color="muted" />}
    />
  );
  if (!timeEntryId) {
    return heading;
  }
  return (
    <Touchable onPress={() => navigation.navigate('TimeEntryDetail', { timeEntryId })}>
      {heading}
    </Touchable>
  );
}

export function FlaggedEntryCard({ entry, canDecide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSpan } = useTimesheetFormat();
  const acceptEntry = useAcceptEntry();
  const canAccept = canAcceptEntry(entry);

  return (
    <Card>
      <ShiftHeading row={entry} timeEntryId={entry.id} />
      <ValueRow
        label={t('timesheets.detail.recorded')}
        value={formatSpan(entry.check_in_at, entry.check_out_at)}
      />
      <EntryPills entry={entry} />
      {canDecide && (
        <Row>
          <Button
            flex
            size="small"
            variant={canAccept ? 'secondary' : 'primary'}
            label={canAccept ? t('common.edit') : t('timesheets.form.close')}
            onPress={() => navigation.navigate('TimeEntryForm', { entry })}
          />
          {canAccept && (
            <Button
              flex
              size="small"
              icon="checkmark"
              label={t('timesheets.review.accept')}
              accessibilityLabel={t('timesheets.review.acceptLabel', { name: entry.guard_name })}
              onPress={() => acceptEntry(entry)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

export function PendingCorrectionCard({ correction, canDecide }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ShiftHeading row={correction} timeEntryId={correction.time_entry_id} />
      {!correction.time_entry_id && (
        <Row>
          <Pill tone="danger" label={t('timesheets.noCheckIn')} />
        </Row>
      )}
      <RequestedChanges correction={correction} />
      {correction.reason ? <Text>{correction.reason}</Text> : null}
      {canDecide && <CorrectionActions correction={correction} />}
    </Card>
  );
}
