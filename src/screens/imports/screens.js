import { PLANNER_ROLES } from '../../lib/roles';

import { ImportKindScreen } from './ImportKindScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportScreen } from './ImportScreen';

export const importsScreens = {
  Import: { component: ImportScreen, roles: PLANNER_ROLES },
  ImportKind: { component: ImportKindScreen, roles: PLANNER_ROLES },
  ImportPreview: { component: ImportPreviewScreen, roles: PLANNER_ROLES },
};
