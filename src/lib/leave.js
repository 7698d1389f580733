import { getDaysBetween } from './time';

const SECTION_ORDER = ['pending', 'upcoming', 'history'];

/** Both dates count. */
export function countLeaveDays({ from_date: fromDate, to_date: toDate }) {
  return getDaysBetween(fromDate, toDate) + 1;
}

/** @returns {'pending' | 'upcoming' | 'history'} `upcoming` includes leave that has begun. */
export function getLeaveSection(request, today) {
  if (request.status === 'pending') return 'pending';
  return request.status === 'approved' && request.to_date >= today ? 'upcoming' : 'history';
}

/** Orders by section. The history has the latest request first, the others the earliest leave. */
export function sortLeaveRequests(requests, today) {
  return SECTION_ORDER.flatMap((section) =>
    requests
      .filter((request) => getLeaveSection(request, today) === section)
      .sort((first, second) =>
        section === 'history'
          ? second.created_at.localeCompare(first.created_at)
          : first.from_date.localeCompare(second.from_date),
      ),
  );
}
