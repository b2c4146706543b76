import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';

import { TeacherHomeScreen } from '../../screens/home/TeacherHomeScreen';
import { TimetableScreen } from '../../screens/timetable/TimetableScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    TeacherHome: undefined;
    Timetable: undefined;
  }
}

export const timetableFeature: Feature = {
  screens: { TeacherHome: TeacherHomeScreen, Timetable: TimetableScreen },
  modules: [
    {
      route: 'TeacherHome',
      titleKey: 'home.todayLessons',
      icon: House,
      // A new teacher has no lessons yet, and so no `teach` permission, but still needs a Home.
      isPermitted: (profile) => profile.role === 'teacher' || requireAny('teach')(profile),
      group: 'teaching',
      tab: 'today',
    },
    {
      route: 'Timetable',
      titleKey: 'timetable.title',
      icon: CalendarDays,
      isPermitted: (profile) =>
        profile.role === 'teacher' || requireAny('teach', 'read_timetable')(profile),
      group: 'teaching',
      tab: 'timetable',
    },
  ],
};
