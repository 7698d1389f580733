const toConversation = (subject) => ['Conversation', { conversationId: subject.conversation_id }];
const toIncident = (subject) => ['IncidentDetail', { incidentId: subject.incident_id }];
const toHandoverNotes = (subject) => ['HandoverNotes', { siteId: subject.site_id }];
const toTimeEntry = (subject) => ['TimeEntryDetail', { timeEntryId: subject.time_entry_id }];

// In each table, the first key that is a subject id, the type or the category wins.
const GUARD_ROUTES = {
  conversation_id: toConversation,
  incident_id: toIncident,
  handover_note_id: toHandoverNotes,
  leave_request_id: () => ['Leave'],
  time_entry_id: toTimeEntry,
  time_records: () => ['MyTimesheet'],
  licence_id: () => ['Licences'],
  shift_request_id: () => ['ShiftRequests'],
  shift_id: (subject) => ['ShiftDetail', { shiftId: subject.shift_id }],
  site_id: (subject) => ['SiteInstructions', { siteId: subject.site_id }],
  shifts: () => ['MyShifts'],
  alerts: () => ['MyShifts'],
};

const PLANNER_ROUTES = {
  correction_requested: () => ['ReviewQueue'],
  message_report_id: () => ['MessageReports'],
  conversation_id: toConversation,
  alert_id: (subject) => ['AlertDetail', { alertId: subject.alert_id }],
  incident_id: toIncident,
  handover_note_id: toHandoverNotes,
  leave_request_id: () => ['LeaveApprovals'],
  time_entry_id: toTimeEntry,
  time_records: () => ['ReviewQueue'],
  deletion_requested: () => ['DeletionRequests'],
  shift_call_off_awaiting_approval: (subject) => ['FindReplacement', { shiftId: subject.shift_id }],
  shift_take_approved: (subject) => ['ShiftForm', { shiftId: subject.shift_id }],
  licence_id: (subject) => ['Licences', { userId: subject.user_id }],
  shift_request_id: () => ['ShiftRequests'],
  shift_id: (subject) => ['ShiftForm', { shiftId: subject.shift_id }],
  report_id: () => ['Reports'],
  user_id: (subject) => ['StaffDetail', { userId: subject.user_id }],
  site_id: (subject) => ['SiteDetail', { siteId: subject.site_id }],
  shifts: () => ['Schedule'],
  alerts: () => ['LiveOps'],
  staff: () => ['Staff'],
};

const CLIENT_ROUTES = {
  report_id: () => ['Reports'],
  document_id: () => ['Documents'],
};

const ROUTES_BY_ROLE = {
  admin: PLANNER_ROUTES,
  supervisor: PLANNER_ROUTES,
  guard: GUARD_ROUTES,
  client: CLIENT_ROUTES,
};

/**
 * Returns the `[routeName, params]` that a tap on a notification opens.
 *
 * @param {string} role
 * @param {{ type?: string, category?: string }} payload Also holds subject ids such as `shift_id`.
 */
export function getNotificationRoute(role, payload) {
  const entry = Object.entries(ROUTES_BY_ROLE[role]).find(
    ([key]) => payload[key] || payload.type === key || payload.category === key,
  );
  return entry ? entry[1](payload) : ['Inbox'];
}
