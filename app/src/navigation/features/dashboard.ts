import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';

import { DayAttendanceScreen } from '../../screens/dashboard/DayAttendanceScreen';
import { DueSheetsScreen } from '../../screens/dashboard/DueSheetsScreen';
import { OutOfClassScreen } from '../../screens/dashboard/OutOfClassScreen';
import { LeaderHomeScreen } from '../../screens/setup/LeaderHomeScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Dashboard: undefined;
    DayAttendance: { filter?: 'absent' | 'late' | 'excused' } | undefined;
    DueSheets: { date?: string; classId?: string } | undefined;
    OutOfClass: undefined;
  }
}

export const dashboardFeature: Feature = {
  screens: {
    Dashboard: LeaderHomeScreen,
    DayAttendance: DayAttendanceScreen,
    DueSheets: DueSheetsScreen,
    OutOfClass: OutOfClassScreen,
  },
  modules: [
    {
      route: 'Dashboard',
      titleKey: 'dashboard.title',
      icon: LayoutDashboard,
      isPermitted: requireAny('read_dashboard'),
      tab: 'dashboard',
    },
  ],
};
