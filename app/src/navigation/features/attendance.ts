import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import FileCheck from 'lucide-react-native/icons/file-check';

import type { Student } from '../../hooks/students';
import { AddExcuseScreen, EditExcuseScreen } from '../../screens/attendance/ExcuseFormScreens';
import { ExcusesScreen } from '../../screens/attendance/ExcusesScreen';
import { LateArrivalsScreen } from '../../screens/attendance/LateArrivalsScreen';
import type { Schemas } from '../../services/api/types';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    LateArrivals: undefined;
    Excuses: undefined;
    AddExcuse: { student: Student } | undefined;
    EditExcuse: { excuse: Schemas['Excuse'] };
  }
}

export const attendanceFeature: Feature = {
  screens: {
    LateArrivals: LateArrivalsScreen,
    Excuses: ExcusesScreen,
    AddExcuse: AddExcuseScreen,
    EditExcuse: EditExcuseScreen,
  },
  modules: [
    {
      route: 'LateArrivals',
      titleKey: 'attendance.late.title',
      icon: AlarmClock,
      isPermitted: requireAny('record_attendance'),
      group: 'students',
      quickAction: { homes: ['dashboard', 'today'], order: 10 },
    },
    {
      route: 'Excuses',
      titleKey: 'attendance.excuses.title',
      icon: FileCheck,
      isPermitted: requireAny('record_attendance'),
      group: 'students',
      quickAction: { homes: ['dashboard'], order: 25 },
    },
  ],
};
