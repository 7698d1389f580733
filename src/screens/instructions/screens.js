import { PLANNER_ROLES, STAFF_ROLES } from '../../lib/roles';

import { HandoverNotesScreen } from './HandoverNotesScreen';
import { InstructionsFormScreen } from './InstructionsFormScreen';
import { SiteInstructionsScreen } from './SiteInstructionsScreen';

export const instructionsScreens = {
  SiteInstructions: { component: SiteInstructionsScreen, roles: STAFF_ROLES },
  InstructionsForm: {
    component: InstructionsFormScreen,
    roles: PLANNER_ROLES,
    presentation: 'modal',
  },
  HandoverNotes: { component: HandoverNotesScreen, roles: STAFF_ROLES },
};
