import { CorrectionFormScreen } from './CorrectionFormScreen';
import { GuardTimesheetScreen } from './GuardTimesheetScreen';
import { PayPeriodsScreen } from './PayPeriodsScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';
import { TimeEntryDetailScreen } from './TimeEntryDetailScreen';
import { TimeEntryFormScreen } from './TimeEntryFormScreen';
import { TimesheetsScreen } from './TimesheetsScreen';

const planners = ['admin', 'supervisor'];

export const timesheetsScreens = {
  Timesheets: { component: TimesheetsScreen, roles: planners },
  GuardTimesheet: { component: GuardTimesheetScreen, roles: planners },
  MyTimesheet: { component: GuardTimesheetScreen, roles: ['guard'] },
  TimeEntryDetail: { component: TimeEntryDetailScreen, roles: [...planners, 'guard'] },
  TimeEntryForm: { component: TimeEntryFormScreen, roles: ['admin'], presentation: 'modal' },
  CorrectionForm: { component: CorrectionFormScreen, roles: ['guard'], presentation: 'modal' },
  ReviewQueue: { component: ReviewQueueScreen, roles: planners },
  PayPeriods: { component: PayPeriodsScreen, roles: planners },
};
