import { alertsScreens } from '../screens/alerts/screens';
import { authScreens } from '../screens/auth/screens';
import { chatScreens } from '../screens/chat/screens';
import { companyScreens } from '../screens/company/screens';
import { documentsScreens } from '../screens/documents/screens';
import { importsScreens } from '../screens/imports/screens';
import { incidentsScreens } from '../screens/incidents/screens';
import { instructionsScreens } from '../screens/instructions/screens';
import { leaveScreens } from '../screens/leave/screens';
import { notificationsScreens } from '../screens/notifications/screens';
import { operationsScreens } from '../screens/operations/screens';
import { outboxScreens } from '../screens/outbox/screens';
import { portalScreens } from '../screens/portal/screens';
import { scheduleScreens } from '../screens/schedule/screens';
import { settingsScreens } from '../screens/settings/screens';
import { shiftsScreens } from '../screens/shifts/screens';
import { sitesScreens } from '../screens/sites/screens';
import { staffScreens } from '../screens/staff/screens';
import { staffingScreens } from '../screens/staffing/screens';
import { timesheetsScreens } from '../screens/timesheets/screens';
import { toursScreens } from '../screens/tours/screens';

/**
 * @typedef {object} ScreenDefinition
 * @property {React.ComponentType} component
 * @property {string[]} roles The roles that can open the screen. Empty for a signed-out screen.
 * @property {'modal'} [presentation]
 * @property {() => number | undefined} [useBadgeCount] The badge, where the screen is a tab.
 */

/** @type {Record<string, ScreenDefinition>} */
export const SCREENS = {
  ...alertsScreens,
  ...authScreens,
  ...chatScreens,
  ...companyScreens,
  ...documentsScreens,
  ...importsScreens,
  ...incidentsScreens,
  ...instructionsScreens,
  ...leaveScreens,
  ...notificationsScreens,
  ...operationsScreens,
  ...outboxScreens,
  ...portalScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...shiftsScreens,
  ...sitesScreens,
  ...staffScreens,
  ...staffingScreens,
  ...timesheetsScreens,
  ...toursScreens,
};
