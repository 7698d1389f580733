import { MINUTE_MS, toEpochMs } from './time';

/** How long after the due time the server raises a `welfare_check` alert. */
export const WELFARE_GRACE_MS = 5 * MINUTE_MS;

const CONFIRMING_ITEM_TYPES = ['welfare_confirmation', 'scan'];

/**
 * @typedef {object} TimerInput
 * @property {object} [snapshot] The offline snapshot.
 * @property {{ id: string, site_id: string, check_in_at: string } | null} entry The open entry.
 * @property {import('../outbox/items').OutboxItem[]} items
 */

function computeDueTime(startInstant, items, intervalMinutes) {
  const itemTimes = items
    .filter((item) => item.state !== 'rejected')
    .map((item) => toEpochMs(item.payload.occurred_at));
  return Math.max(toEpochMs(startInstant), ...itemTimes) + intervalMinutes * MINUTE_MS;
}

/**
 * Returns when the next welfare confirmation is due, in epoch milliseconds, or null if none is.
 *
 * @param {TimerInput} input
 */
export function getWelfareDueTime({ snapshot, entry, items }) {
  const site = snapshot?.sites.find(({ id }) => id === entry?.site_id);
  if (!site?.welfare_interval_min) return null;
  const timer = snapshot.alerts.timers.find((candidate) => candidate.time_entry_id === entry.id);
  return computeDueTime(
    timer?.started_at ?? entry.check_in_at,
    items.filter((item) => CONFIRMING_ITEM_TYPES.includes(item.type)),
    site.welfare_interval_min,
  );
}

/**
 * Returns the site's routes that have a tour frequency, as `{route, dueTime}`, the earliest first.
 *
 * @param {TimerInput} input
 */
export function listDueTours({ snapshot, entry, items }) {
  if (!snapshot || !entry) return [];
  return snapshot.routes
    .filter((route) => route.site_id === entry.site_id && route.tour_interval_min)
    .map((route) => {
      const timer = snapshot.alerts.timers.find((candidate) => candidate.route_id === route.id);
      const dueTime = computeDueTime(
        timer?.started_at ?? entry.check_in_at,
        items.filter(({ type, payload }) => type === 'tour_start' && payload.route_id === route.id),
        route.tour_interval_min,
      );
      return { route, dueTime };
    })
    .sort((first, second) => first.dueTime - second.dueTime);
}
