import { PLANNER_ROLES } from '../../lib/roles';

import { DocumentsScreen } from './DocumentsScreen';

export const documentsScreens = {
  Documents: { component: DocumentsScreen, roles: [...PLANNER_ROLES, 'client'] },
};
