import { getMinutesBetween } from './time';

/** @returns {('approve' | 'reject' | 'replace' | 'release' | 'accept' | 'decline' | 'withdraw')[]} */
export function listRequestActions(request, user) {
  const isAwaitingApproval = request.status === 'awaiting_approval';
  if (!isAwaitingApproval && request.status !== 'awaiting_colleague') return [];
  if (user.role !== 'guard') {
    if (request.kind === 'call_off') return ['reject', 'release', 'replace'];
    return isAwaitingApproval ? ['reject', 'approve'] : ['reject'];
  }
  if (request.guard_id === user.id) return ['withdraw'];
  if (isAwaitingApproval) return [];
  return request.kind === 'swap' ? ['decline', 'accept'] : ['accept'];
}

export function needsAnswer(request, user) {
  const actions = listRequestActions(request, user);
  return ['approve', 'replace', 'accept'].some((action) => actions.includes(action));
}

export function findShiftRequest(requests, shiftId) {
  return requests.find((request) => [request.shift.id, request.swap_shift?.id].includes(shiftId));
}

/** Lists what speaks for a candidate. A conflict ends the checks, so nothing else is known then. */
export function listMerits(replacement, requiresLicence) {
  if (replacement.has_conflict) return [];
  const hasNoFinding = (...codes) => !replacement.findings.some(({ code }) => codes.includes(code));
  return [
    hasNoFinding('unavailable') && 'free',
    requiresLicence && hasNoFinding('licence_missing', 'licence_expired') && 'licensed',
    hasNoFinding('short_rest') && 'rested',
    hasNoFinding('weekly_hours') && 'withinHours',
    replacement.site_shift_count > 0 && 'knowsSite',
  ].filter(Boolean);
}

export function getReplacementGroup({ has_conflict, findings }) {
  if (has_conflict) return 'blocked';
  return findings.length > 0 ? 'withWarnings' : 'eligible';
}

export function summarizeProposal({ entries }) {
  const filledEntries = entries.filter((entry) => entry.guard_id);
  return {
    filledEntries,
    openEntries: entries.filter((entry) => !entry.guard_id),
    changedCount: entries.filter((entry) => entry.reasons[0]?.code === 'changed').length,
    coveredMinutes: filledEntries.reduce(
      (sum, { shift }) => sum + getMinutesBetween(shift.start_at, shift.end_at),
      0,
    ),
  };
}

/** A day without a stored entry is available throughout. */
export function getAvailabilityMode(day) {
  if (day?.is_available === false) return 'unavailable';
  return day?.start_time ? 'hours' : 'allDay';
}
