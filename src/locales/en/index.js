import alerts from './alerts.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import company from './company.json';
import documents from './documents.json';
import imports from './imports.json';
import incidents from './incidents.json';
import instructions from './instructions.json';
import leave from './leave.json';
import notifications from './notifications.json';
import operations from './operations.json';
import outbox from './outbox.json';
import portal from './portal.json';
import schedule from './schedule.json';
import settings from './settings.json';
import shell from './shell.json';
import shifts from './shifts.json';
import sites from './sites.json';
import staff from './staff.json';
import staffing from './staffing.json';
import timesheets from './timesheets.json';
import tours from './tours.json';

export const en = {
  alerts,
  auth,
  chat,
  common,
  company,
  documents,
  imports,
  incidents,
  instructions,
  leave,
  notifications,
  operations,
  outbox,
  portal,
  schedule,
  settings,
  shell,
  shifts,
  sites,
  staff,
  staffing,
  timesheets,
  tours,
};
