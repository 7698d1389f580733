import { toTimestamp } from '../lib/time';

import { useOutbox } from './useOutbox';
import { useServices } from './useServices';

/** Returns `recordItem(type, payload)`, which appends to the outbox. `occurred_at` defaults to now. */
export function useRecordFieldItem() {
  const { clock } = useServices();
  const { append } = useOutbox();
  return (type, payload) =>
    append({ type, payload: { occurred_at: toTimestamp(clock.getTime()), ...payload } });
}
