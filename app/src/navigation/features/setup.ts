import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Table from 'lucide-react-native/icons/table';

import type { AcademicYear, Holiday } from '../../hooks/calendar';
import type { SchoolClass } from '../../hooks/classes';
import { AcademicCalendarScreen } from '../../screens/academicCalendar/AcademicCalendarScreen';
import { AcademicYearFormScreen } from '../../screens/academicCalendar/AcademicYearFormScreen';
import { HolidayFormScreen } from '../../screens/academicCalendar/HolidayFormScreen';
import {
  BellScheduleFormScreen,
  type BellScheduleFormParams,
} from '../../screens/bells/BellScheduleFormScreen';
import { BellSchedulesScreen } from '../../screens/bells/BellSchedulesScreen';
import { AddClassesScreen } from '../../screens/classes/AddClassesScreen';
import { ClassesScreen } from '../../screens/classes/ClassesScreen';
import { ClassFormScreen } from '../../screens/classes/ClassFormScreen';
import { SchoolSettingsScreen } from '../../screens/setup/SchoolSettingsScreen';
import { SetupChecklistScreen } from '../../screens/setup/SetupChecklistScreen';
import {
  ReassignLessonsScreen,
  type ReassignLessonsParams,
} from '../../screens/timetableEditor/ReassignLessonsScreen';
import { TimetableEditorScreen } from '../../screens/timetableEditor/TimetableEditorScreen';
import {
  TimetableSlotScreen,
  type TimetableSlotParams,
} from '../../screens/timetableEditor/TimetableSlotScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    SetupChecklist: undefined;
    SchoolSettings: undefined;
    AcademicCalendar: undefined;
    AcademicYearForm: { year?: AcademicYear } | undefined;
    HolidayForm: { holiday?: Holiday } | undefined;
    BellSchedules: undefined;
    BellScheduleForm: BellScheduleFormParams;
    Classes: undefined;
    AddClasses: undefined;
    ClassForm: { schoolClass: SchoolClass };
    TimetableEditor: undefined;
    TimetableSlot: TimetableSlotParams;
    ReassignLessons: ReassignLessonsParams;
  }
}

export const setupFeature: Feature = {
  screens: {
    SetupChecklist: SetupChecklistScreen,
    SchoolSettings: SchoolSettingsScreen,
    AcademicCalendar: AcademicCalendarScreen,
    AcademicYearForm: AcademicYearFormScreen,
    HolidayForm: HolidayFormScreen,
    BellSchedules: BellSchedulesScreen,
    BellScheduleForm: BellScheduleFormScreen,
    Classes: ClassesScreen,
    AddClasses: AddClassesScreen,
    ClassForm: ClassFormScreen,
    TimetableEditor: TimetableEditorScreen,
    TimetableSlot: TimetableSlotScreen,
    ReassignLessons: ReassignLessonsScreen,
  },
  modules: [
    {
      route: 'SetupChecklist',
      titleKey: 'setup.title',
      icon: ListChecks,
      isPermitted: requireAny('read_dashboard'),
      group: 'administration',
    },
    {
      route: 'TimetableEditor',
      titleKey: 'timetableEditor.title',
      icon: Table,
      isPermitted: requireAny('manage_school'),
      group: 'administration',
    },
    {
      route: 'Classes',
      titleKey: 'classes.title',
      icon: LayoutGrid,
      isPermitted: requireAny('manage_classes'),
      group: 'administration',
    },
  ],
};
