import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { LessonSheetScreen } from '../../screens/sheets/LessonSheetScreen';
import { SheetSyncTask } from '../../screens/sheets/SheetSyncTask';
import { UnsentChangesScreen } from '../../screens/sheets/UnsentChangesScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    LessonSheet: { sheetId: string };
    UnsentChanges: undefined;
  }
}

export const sheetsFeature: Feature = {
  screens: { LessonSheet: LessonSheetScreen, UnsentChanges: UnsentChangesScreen },
  modules: [
    {
      route: 'UnsentChanges',
      titleKey: 'sheets.unsent.title',
      icon: CloudUpload,
      isPermitted: requireAny('teach', 'record_attendance'),
      group: 'account',
    },
  ],
  SessionTask: SheetSyncTask,
};
