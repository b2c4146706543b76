import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileUser from 'lucide-react-native/icons/file-user';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Presentation from 'lucide-react-native/icons/presentation';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Target from 'lucide-react-native/icons/target';
import UserX from 'lucide-react-native/icons/user-x';

import type { IconComponent } from '../../components';
import type { AppModule } from '../../hooks/modules';
import type { Permission, Profile } from '../../hooks/profile';
import type { StatusTone } from '../../theme';

export const REPORT_GROUPS = ['students', 'staff', 'school'] as const;

interface CatalogueEntry {
  /** Its block in the `reports` translations. */
  name: string;
  group: (typeof REPORT_GROUPS)[number];
  route: AppModule['route'];
  icon: IconComponent;
  tone: StatusTone;
  /** Any one of them is enough. */
  permissions: Permission[];
}

const CATALOGUE = [
  {
    name: 'absence',
    group: 'students',
    route: 'AbsenceReport',
    icon: UserX,
    tone: 'danger',
    permissions: ['read_sheets'],
  },
  {
    name: 'attendance',
    group: 'students',
    route: 'AttendanceReport',
    icon: CalendarCheck,
    tone: 'success',
    permissions: ['read_sheets'],
  },
  {
    name: 'student',
    group: 'students',
    route: 'StudentRecordSearch',
    icon: FileUser,
    tone: 'info',
    permissions: ['read_students', 'teach'],
  },
  {
    name: 'grades',
    group: 'students',
    route: 'GradesReport',
    icon: NotebookPen,
    tone: 'warning',
    permissions: ['read_grades', 'teach'],
  },
  {
    name: 'covers',
    group: 'staff',
    route: 'CoverReport',
    icon: Repeat2,
    tone: 'success',
    permissions: ['read_covers'],
  },
  {
    name: 'strategies',
    group: 'staff',
    route: 'StrategyReport',
    icon: Lightbulb,
    tone: 'warning',
    permissions: ['read_strategy_logs', 'teach'],
  },
  {
    name: 'visit',
    group: 'staff',
    route: 'Visits',
    icon: Presentation,
    tone: 'info',
    permissions: ['manage_visits', 'teach'],
  },
  {
    name: 'plan',
    group: 'school',
    route: 'PlanReport',
    icon: Target,
    tone: 'accent',
    permissions: ['read_plan'],
  },
  {
    name: 'selfEvaluation',
    group: 'school',
    route: 'SelfEvaluationReport',
    icon: ClipboardCheck,
    tone: 'accent',
    permissions: ['read_plan'],
  },
] as const satisfies CatalogueEntry[];

export function listPermittedReports(profile: Profile) {
  return CATALOGUE.filter(({ permissions }) =>
    permissions.some((permission) => profile.permissions.includes(permission)),
  );
}
