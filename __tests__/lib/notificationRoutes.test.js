import { getNotificationRoute } from '../../src/lib/notificationRoutes';

it.each([
  ['guard', { category: 'shifts', shift_id: 'a' }, ['ShiftDetail', { shiftId: 'a' }]],
  ['guard', { category: 'shifts' }, ['MyShifts']],
  ['guard', { category: 'leave', leave_request_id: 'a' }, ['Leave']],
  ['admin', { category: 'leave', leave_request_id: 'a' }, ['LeaveApprovals']],
  ['admin', { type: 'correction_requested', time_entry_id: 'a' }, ['ReviewQueue']],
  ['supervisor', { category: 'alarms', alert_id: 'a' }, ['AlertDetail', { alertId: 'a' }]],
  ['client', { category: 'reports', report_id: 'a', site_id: 'b' }, ['Reports']],
  ['client', { category: 'unknown' }, ['Inbox']],
])('routes the notification of a %s with %j', (role, payload, expected) => {
  expect(getNotificationRoute(role, payload)).toEqual(expected);
});
