import FileUp from 'lucide-react-native/icons/file-up';

import type { ImportKind } from '../../hooks/imports';
import { ImportPreviewScreen } from '../../screens/imports/ImportPreviewScreen';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Import: { kind?: ImportKind } | undefined;
    ImportPreview: { uploadId: string; fileName: string };
  }
}

export const importsFeature: Feature = {
  screens: { Import: ImportScreen, ImportPreview: ImportPreviewScreen },
  modules: [
    {
      route: 'Import',
      titleKey: 'imports.title',
      icon: FileUp,
      isPermitted: requireAny('manage_students', 'manage_staff', 'manage_school'),
      group: 'administration',
    },
  ],
};
