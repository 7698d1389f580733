import { DocumentsScreen } from './DocumentsScreen';

export const documentsScreens = {
  Documents: { component: DocumentsScreen, roles: ['admin', 'supervisor', 'client'] },
};
