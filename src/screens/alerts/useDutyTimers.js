import { useDuty } from '../../hooks/useDuty';
import { useOutbox } from '../../hooks/useOutbox';
import { getWelfareDueTime, listDueTours } from '../../lib/alertTimers';

/** When the guard's next welfare confirmation and tours are due. It needs no network. */
export function useDutyTimers() {
  const { snapshot, entry } = useDuty();
  const { items } = useOutbox();
  const input = { snapshot, entry, items };
  return { welfareDueTime: getWelfareDueTime(input), dueTours: listDueTours(input) };
}
