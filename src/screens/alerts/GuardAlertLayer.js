import { useDuty } from '../../hooks/useDuty';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { usePositionSharing } from '../../hooks/usePositionSharing';

import { useOpenAlarm } from './alarm/useOpenAlarm';
import { useDutyReminders } from './useDutyReminders';

/** What continues whichever screen the guard is on. */
export function GuardAlertLayer() {
  const { entry } = useDuty();
  const { alarmId, isUnsent } = useOpenAlarm();

  // A locked phone suspends the app, and with it the alarm's retries.
  useKeepAwake(isUnsent);
  // On duty the position is shared already. Off duty the server accepts it once it has the alarm.
  usePositionSharing(Boolean(alarmId) && !isUnsent && !entry);
  useDutyReminders();
  return null;
}
