import { useDuty } from '../../../hooks/useDuty';
import { useOpenRoute } from '../../../hooks/useOpenRoute';
import { usePositionPayload } from '../../../hooks/usePositionPayload';
import { useRecordFieldItem } from '../../../hooks/useRecordFieldItem';
import { useServices } from '../../../hooks/useServices';

/**
 * Returns `raiseAlarm()`, which never waits for a position. While `isHolding`, the phone already
 * looks for one.
 */
export function useRaiseAlarm(isHolding) {
  const { haptics } = useServices();
  const { entry } = useDuty();
  const recordItem = useRecordFieldItem();
  const getPositionPayload = usePositionPayload({ shouldWatch: isHolding });
  const openRoute = useOpenRoute();

  return async function raiseAlarm() {
    haptics.vibrate('warning');
    const payload = { shift_id: entry?.shift_id ?? null, ...getPositionPayload() };
    const item = await recordItem('alarm', payload);
    openRoute('AlarmStatus', { alarmId: item.id });
  };
}
