import { useOfflineSnapshot } from '../../../hooks/useOfflineSnapshot';
import { useOutbox } from '../../../hooks/useOutbox';

/** The guard's latest alarm that is not closed. Without one, `alarmId` is undefined. */
export function useOpenAlarm() {
  const { items } = useOutbox();
  const { data: snapshot } = useOfflineSnapshot();
  const item = items.findLast(({ type, state }) => type === 'alarm' && state !== 'rejected');
  return {
    alarmId: item?.id ?? snapshot?.alerts.open_alarm?.id,
    isUnsent: item?.state === 'pending',
  };
}
