import { ImportKindScreen } from './ImportKindScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportScreen } from './ImportScreen';

const roles = ['admin', 'supervisor'];

export const importsScreens = {
  Import: { component: ImportScreen, roles },
  ImportKind: { component: ImportKindScreen, roles },
  ImportPreview: { component: ImportPreviewScreen, roles },
};
