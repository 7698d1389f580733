import { HandoverNotesScreen } from './HandoverNotesScreen';
import { InstructionsFormScreen } from './InstructionsFormScreen';
import { SiteInstructionsScreen } from './SiteInstructionsScreen';

const PLANNER_ROLES = ['admin', 'supervisor'];
const STAFF_ROLES = [...PLANNER_ROLES, 'guard'];

export const instructionsScreens = {
  SiteInstructions: { component: SiteInstructionsScreen, roles: STAFF_ROLES },
  InstructionsForm: {
    component: InstructionsFormScreen,
    roles: PLANNER_ROLES,
    presentation: 'modal',
  },
  HandoverNotes: { component: HandoverNotesScreen, roles: STAFF_ROLES },
};
