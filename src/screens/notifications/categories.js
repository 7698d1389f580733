export const APPEARANCE_BY_CATEGORY = {
  alarms: { icon: 'alert-circle-outline', tone: 'danger' },
  alerts: { icon: 'flag-outline', tone: 'warning' },
  shifts: { icon: 'calendar-outline', tone: 'primary' },
  leave: { icon: 'sunny-outline', tone: 'accent' },
  time_records: { icon: 'time-outline', tone: 'primary' },
  incidents: { icon: 'warning-outline', tone: 'warning' },
  reports: { icon: 'document-text-outline', tone: 'success' },
  chat: { icon: 'chatbubble-outline', tone: 'success' },
  staff: { icon: 'people-outline', tone: 'accent' },
};

const GUARD_CATEGORIES = ['shifts', 'leave', 'time_records', 'chat', 'staff'];
const PLANNER_CATEGORIES = [
  'alerts',
  'incidents',
  'shifts',
  'leave',
  'time_records',
  'chat',
  'staff',
];

/** The categories that a role receives and can mute. Alarms cannot be muted. */
export const MUTABLE_CATEGORIES_BY_ROLE = {
  admin: PLANNER_CATEGORIES,
  supervisor: PLANNER_CATEGORIES,
  guard: GUARD_CATEGORIES,
  client: ['reports'],
};
