import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Section } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useOutbox } from '../../hooks/useOutbox';
import { getShiftPhase, listShiftEntries, sumBreakMinutes } from '../../lib/duty';
import { findById } from '../../lib/fieldRecords';
import { joinDetails } from '../../lib/text';
import { getMinutesBetween, toEpochMs } from '../../lib/time';

function EntryItem({ entry, isStored, currentTime }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatTimeRange, formatDuration } = useFormat();
  const hasPendingItem = useOutbox().items.some(
    ({ id, state, payload }) =>
      state === 'pending' && [id, payload.time_entry_id].includes(entry.id),
  );
  const { check_in_at: checkInAt, check_out_at: checkOutAt } = entry;
  const breakDuration = formatDuration(sumBreakMinutes(entry, currentTime));
  const openEntry = () => navigation.navigate('TimeEntryDetail', { timeEntryId: entry.id });

  return (
    <ListItem
      icon="time-outline"
      tone="success"
      title={
        checkOutAt
          ? formatTimeRange(checkInAt, checkOutAt)
          : t('shifts.record.checkedIn', { time: formatTime(checkInAt) })
      }
      subtitle={joinDetails(
        checkOutAt && formatDuration(getMinutesBetween(checkInAt, checkOutAt)),
        entry.breaks.length > 0
          ? t('shifts.record.breaks', { duration: breakDuration })
          : t('shifts.record.noBreak'),
        hasPendingItem && t('tours.waitingToSend'),
      )}
      onPress={isStored ? openEntry : undefined}
    />
  );
}

/** The guard's recorded time on the shift, and the way to have it corrected. */
export function TimeRecordSection({ shift, duty, currentTime }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = listShiftEntries(duty, shift);
  const isLate =
    getShiftPhase(duty, shift, currentTime) === 'checkInOpen' &&
    currentTime > toEpochMs(shift.start_at);
  if (entries.length === 0 && !isLate) return null;

  return (
    <Section title={t('shifts.record.title')}>
      <ListCard>
        {entries.map((entry) => (
          <EntryItem
            key={entry.id}
            entry={entry}
            isStored={Boolean(findById(duty.snapshot.time_entries, entry.id))}
            currentTime={currentTime}
          />
        ))}
        {isLate && (
          <ListItem
            icon="create-outline"
            tone="neutral"
            title={t('shifts.record.cannotCheckIn')}
            subtitle={t('shifts.record.cannotCheckInHint')}
            onPress={() => navigation.navigate('CorrectionForm', { shiftId: shift.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}
