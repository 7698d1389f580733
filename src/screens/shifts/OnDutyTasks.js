import { useTranslation } from 'react-i18next';

import { useDuty } from '../../hooks/useDuty';
import { usePositionWatch } from '../../hooks/usePositionPayload';
import { usePositionSharing } from '../../hooks/usePositionSharing';
import { useReminder } from '../../hooks/useReminder';
import { findById } from '../../lib/fieldRecords';
import { MINUTE_MS, toEpochMs } from '../../lib/time';

const REMINDER_DELAY_MS = 10 * MINUTE_MS;

/** Runs behind a guard's screens from check-in to check-out. */
export function OnDutyTasks() {
  const { t } = useTranslation();
  const { snapshot, entry, shift } = useDuty();
  // The server drops positions until it has the check-in.
  const isCheckInStored = Boolean(entry && findById(snapshot.time_entries, entry.id));

  usePositionWatch(Boolean(entry));
  usePositionSharing(isCheckInStored);
  useReminder(shift && toEpochMs(shift.end_at) + REMINDER_DELAY_MS, {
    id: 'check-out-reminder',
    title: t('shifts.reminder.title'),
    body: t('shifts.reminder.body'),
    data: { shift_id: shift?.id },
  });
  return null;
}
