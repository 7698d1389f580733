import { useTranslation } from 'react-i18next';

import { Stack } from '../../components';
import { getChangedTimes, NO_TIMES } from '../../lib/entryTimes';

import { useTimesheetFormat } from './useTimesheetFormat';
import { ValueRow } from './ValueRow';

/** Lists the values of `times` that differ from `original`, which is null for a new entry. */
export function TimeChanges({ times, original }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatSpan } = useTimesheetFormat();
  const previous = original ?? NO_TIMES;
  const changes = getChangedTimes(times, previous);

  const formatInstant = (instant) =>
    instant && `${formatDate(instant, 'weekdayShort')} ${formatTime(instant)}`;
  const formatBreaks = (breaks) =>
    breaks.map((row) => formatSpan(row.start_at, row.end_at)).join(', ');

  if (Object.keys(changes).length === 0) {
    return null;
  }
  return (
    <Stack gap="xs">
      {changes.check_in_at && (
        <ValueRow
          label={t('timesheets.checkIn')}
          previousValue={formatInstant(previous.check_in_at)}
          value={formatInstant(changes.check_in_at)}
        />
      )}
      {changes.check_out_at && (
        <ValueRow
          label={t('timesheets.checkOut')}
          previousValue={
            original && (formatInstant(original.check_out_at) ?? t('timesheets.noTime'))
          }
          value={formatInstant(changes.check_out_at)}
        />
      )}
      {changes.breaks && (
        <ValueRow
          label={t('timesheets.breaks')}
          previousValue={formatBreaks(previous.breaks)}
          value={formatBreaks(changes.breaks) || t('timesheets.noBreaks')}
        />
      )}
    </Stack>
  );
}

/** The times that a correction request asks for, against those on record. */
export function RequestedChanges({ correction }) {
  const original = {
    check_in_at: correction.recorded_check_in_at,
    check_out_at: correction.recorded_check_out_at,
    breaks: [],
  };
  const times = {
    check_in_at: correction.check_in_at ?? original.check_in_at,
    check_out_at: correction.check_out_at ?? original.check_out_at,
    breaks: [],
  };
  return <TimeChanges times={times} original={correction.time_entry_id ? original : null} />;
}
