import Bell from 'lucide-react-native/icons/bell';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';

import type { SetupProgress } from '../../hooks/setup';

/** In the order of work. A step is done once the progress field `countField` is above zero. */
export const SETUP_STEPS = [
  {
    name: 'calendar',
    icon: CalendarRange,
    countField: 'term_count',
    route: 'AcademicCalendar',
    permission: 'manage_school',
  },
  {
    name: 'periods',
    icon: Bell,
    countField: 'period_count',
    route: 'BellSchedules',
    permission: 'manage_school',
  },
  {
    name: 'classes',
    icon: LayoutGrid,
    countField: 'class_count',
    route: 'Classes',
    permission: 'manage_classes',
  },
  {
    name: 'students',
    icon: GraduationCap,
    countField: 'student_count',
    route: 'Students',
    permission: 'manage_students',
    importKind: 'students',
  },
  {
    name: 'staff',
    icon: Users,
    countField: 'staff_count',
    route: 'Staff',
    permission: 'manage_staff',
    importKind: 'staff',
  },
  {
    name: 'timetable',
    icon: Table,
    countField: 'timetabled_class_count',
    route: 'TimetableEditor',
    permission: 'manage_school',
    importKind: 'timetable',
  },
] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export function listPendingSteps(progress: SetupProgress): SetupStep[] {
  return SETUP_STEPS.filter(({ countField }) => progress[countField] === 0);
}
