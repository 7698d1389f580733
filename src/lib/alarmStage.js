const STAGE_BY_STATUS = { open: 'sent', acknowledged: 'acknowledged', closed: 'closed' };

/**
 * Returns what is known about an alarm's progress, and never more than that.
 *
 * @param {import('../outbox/items').OutboxItem} [item] Missing once the outbox has dropped it.
 * @param {{ status: string }} [alarm] The server's row.
 * @returns {'unsent' | 'failed' | 'sent' | 'acknowledged' | 'closed'}
 */
export function getAlarmStage(item, alarm) {
  if (alarm) return STAGE_BY_STATUS[alarm.status];
  if (item?.state === 'pending') return 'unsent';
  return item?.state === 'rejected' ? 'failed' : 'sent';
}
