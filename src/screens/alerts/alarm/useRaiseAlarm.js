import { useDuty } from '../../../hooks/useDuty';
import { useOpenRoute } from '../../../hooks/useOpenRoute';
import { useOutbox } from '../../../hooks/useOutbox';
import { usePositionPayload } from '../../../hooks/usePositionPayload';
import { useServices } from '../../../hooks/useServices';
import { toTimestamp } from '../../../lib/time';
import { ALARM_TYPE } from '../../../outbox/items';

/** Returns `raiseAlarm()`, which queues an alarm with the last known position, if there is one. */
export function useRaiseAlarm() {
  const { clock, haptics } = useServices();
  const { append } = useOutbox();
  const { entry } = useDuty();
  const getPositionPayload = usePositionPayload({ shouldWatch: false });
  const openRoute = useOpenRoute();

  return async function raiseAlarm() {
    haptics.vibrate('warning');
    const payload = {
      shift_id: entry?.shift_id ?? null,
      occurred_at: toTimestamp(clock.getTime()),
      ...getPositionPayload(),
    };
    const item = await append({ type: ALARM_TYPE, payload });
    openRoute('AlarmStatus', { alarmId: item.id });
  };
}
