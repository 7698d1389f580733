/** The cache tags that each socket event invalidates. A tag is an endpoint's OpenAPI tag. */
export const TAGS_BY_EVENT = {
  'company:changed': ['company', 'me', 'offline-snapshot'],
  'user:changed': ['users', 'me', 'privacy', 'live-ops'],
  'site:changed': ['clients', 'sites', 'checkpoints', 'routes', 'offline-snapshot', 'coverage'],
  'shift:changed': [
    'shifts',
    'offline-snapshot',
    'live-ops',
    'coverage',
    'staffing',
    'leave-requests',
    'timesheets',
  ],
  'leave:changed': ['leave-requests', 'shifts'],
  'time_entry:changed': [
    'time-entries',
    'timesheets',
    'shifts',
    'offline-snapshot',
    'live-ops',
    'coverage',
  ],
  'tour:changed': ['tour-runs', 'scans', 'live-ops', 'coverage', 'offline-snapshot'],
  'alert:new': ['alerts', 'live-ops'],
  'alert:changed': ['alerts', 'live-ops'],
  'incident:changed': ['incidents', 'coverage'],
  'instruction:changed': ['instructions', 'offline-snapshot'],
  'document:changed': ['documents'],
  'report:changed': ['reports'],
  'staffing:changed': ['staffing'],
  'review:changed': ['timesheets'],
  'conversation:changed': ['conversations'],
  'message:new': ['conversations'],
  'notification:new': ['notifications'],
};

/** The tags whose data an applied outbox item can change. */
export const OUTBOX_TAGS = [
  'offline-snapshot',
  'shifts',
  'time-entries',
  'timesheets',
  'tour-runs',
  'scans',
  'incidents',
  'alerts',
  'instructions',
];
