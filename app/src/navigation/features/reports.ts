import FileChartColumn from 'lucide-react-native/icons/file-chart-column';

import {
  AbsenceReportScreen,
  AttendanceReportScreen,
} from '../../screens/reports/AttendanceReportScreens';
import { listPermittedReports } from '../../screens/reports/catalogue';
import {
  GradesReportScreen,
  type GradesReportParams,
} from '../../screens/reports/GradesReportScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { CoverReportScreen, StrategyReportScreen } from '../../screens/reports/StaffReportScreens';
import {
  StudentRecordScreen,
  StudentRecordSearchScreen,
} from '../../screens/reports/StudentRecordScreens';
import {
  PlanReportScreen,
  SelfEvaluationReportScreen,
} from '../../screens/reports/YearReportScreens';
import type { Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Reports: undefined;
    AbsenceReport: undefined;
    AttendanceReport: undefined;
    StudentRecordSearch: undefined;
    StudentRecord: { studentId: string };
    GradesReport: GradesReportParams;
    CoverReport: undefined;
    StrategyReport: undefined;
    PlanReport: undefined;
    SelfEvaluationReport: undefined;
  }
}

export const reportsFeature: Feature = {
  screens: {
    Reports: ReportsScreen,
    AbsenceReport: AbsenceReportScreen,
    AttendanceReport: AttendanceReportScreen,
    StudentRecordSearch: StudentRecordSearchScreen,
    StudentRecord: StudentRecordScreen,
    GradesReport: GradesReportScreen,
    CoverReport: CoverReportScreen,
    StrategyReport: StrategyReportScreen,
    PlanReport: PlanReportScreen,
    SelfEvaluationReport: SelfEvaluationReportScreen,
  },
  modules: [
    {
      route: 'Reports',
      titleKey: 'reports.title',
      icon: FileChartColumn,
      isPermitted: (profile) => listPermittedReports(profile).length > 0,
      group: 'school',
    },
  ],
};
