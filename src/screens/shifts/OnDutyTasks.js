import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDuty } from '../../hooks/useDuty';
import { usePositionWatch } from '../../hooks/usePositionPayload';
import { usePositionSharing } from '../../hooks/usePositionSharing';
import { useServices } from '../../hooks/useServices';
import { findById } from '../../lib/fieldRecords';
import { MINUTE_MS, toEpochMs } from '../../lib/time';

const REMINDER_ID = 'check-out-reminder';
const REMINDER_DELAY_MS = 10 * MINUTE_MS;

/** The phone schedules this reminder itself, so that it also fires without a signal. */
function useCheckOutReminder(shift) {
  const { t } = useTranslation();
  const { notifications, clock, crashReporter } = useServices();
  const shiftId = shift?.id;
  const reminderTime = shift && toEpochMs(shift.end_at) + REMINDER_DELAY_MS;

  useEffect(() => {
    async function replaceReminder() {
      await notifications.cancel(REMINDER_ID);
      if (!shiftId || reminderTime <= clock.getTime()) return;
      const reminder = {
        id: REMINDER_ID,
        title: t('shifts.reminder.title'),
        body: t('shifts.reminder.body'),
        data: { shift_id: shiftId },
      };
      await notifications.schedule(reminder, reminderTime);
    }
    replaceReminder().catch(crashReporter.recordError);
  }, [shiftId, reminderTime, notifications, clock, crashReporter, t]);
}

/** Runs behind a guard's screens from check-in to check-out. */
export function OnDutyTasks() {
  const { snapshot, entry, shift } = useDuty();
  // The server drops positions until it has the check-in.
  const isCheckInStored = Boolean(entry && findById(snapshot.time_entries, entry.id));
  usePositionWatch(Boolean(entry));
  usePositionSharing(isCheckInStored);
  useCheckOutReminder(shift);
  return null;
}
