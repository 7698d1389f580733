import { getNotificationRoute } from '../../src/lib/notificationRoutes';

it.each([
  ['guard', { category: 'shifts', shift_id: 'a' }, ['ShiftDetail', { shiftId: 'a' }]],
  ['guard', { category: 'shifts' }, ['MyShifts']],
  ['guard', { category: 'leave', leave_request_id: 'a' }, ['Leave']],
  ['admin', { category: 'leave', leave_request_id: 'a' }, ['LeaveApprovals']],
  ['admin', { type: 'correction_requested', time_entry_id: 'a' }, ['ReviewQueue']],
  ['supervisor', { category: 'alarms', alert_id: 'a' }, ['AlertDetail', { alertId: 'a' }]],
  ['guard', { shift_request_id: 'a', shift_id: 'b' }, ['ShiftRequests']],
  [
    'supervisor',
    { type: 'shift_call_off_awaiting_approval', shift_request_id: 'a', shift_id: 'b' },
    ['FindReplacement', { shiftId: 'b' }],
  ],
  ['admin', { user_id: 'a', licence_id: 'b' }, ['Licences', { userId: 'a' }]],
  ['client', { category: 'reports', report_id: 'a', site_id: 'b' }, ['Reports']],
  ['client', { category: 'unknown' }, ['Inbox']],
])('routes the notification of a %s with %j', (role, payload, expected) => {
  expect(getNotificationRoute(role, payload)).toEqual(expected);
});
