import { PLANNER_ROLES, STAFF_ROLES } from '../../lib/roles';

import { CorrectionFormScreen } from './CorrectionFormScreen';
import { GuardTimesheetScreen } from './GuardTimesheetScreen';
import { PayPeriodsScreen } from './PayPeriodsScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';
import { TimeEntryDetailScreen } from './TimeEntryDetailScreen';
import { TimeEntryFormScreen } from './TimeEntryFormScreen';
import { TimesheetsScreen } from './TimesheetsScreen';

export const timesheetsScreens = {
  Timesheets: { component: TimesheetsScreen, roles: PLANNER_ROLES },
  GuardTimesheet: { component: GuardTimesheetScreen, roles: PLANNER_ROLES },
  MyTimesheet: { component: GuardTimesheetScreen, roles: ['guard'] },
  TimeEntryDetail: { component: TimeEntryDetailScreen, roles: STAFF_ROLES },
  TimeEntryForm: { component: TimeEntryFormScreen, roles: ['admin'], presentation: 'modal' },
  CorrectionForm: { component: CorrectionFormScreen, roles: ['guard'], presentation: 'modal' },
  ReviewQueue: { component: ReviewQueueScreen, roles: PLANNER_ROLES },
  PayPeriods: { component: PayPeriodsScreen, roles: PLANNER_ROLES },
};
