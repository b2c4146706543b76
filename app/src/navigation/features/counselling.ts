import CalendarX from 'lucide-react-native/icons/calendar-x';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import House from 'lucide-react-native/icons/house';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type { Incident } from '../../hooks/incidents';
import { AddNoteScreen, type AddNoteParams } from '../../screens/cases/AddNoteScreen';
import {
  CloseCaseScreen,
  EditCaseScreen,
  OpenCaseScreen,
  type CaseFormParams,
  type OpenCaseParams,
} from '../../screens/cases/CaseFormScreens';
import { CaseScreen } from '../../screens/cases/CaseScreen';
import { CasesScreen } from '../../screens/cases/CasesScreen';
import { EditNoteScreen } from '../../screens/cases/EditNoteScreen';
import { AbsenceAlertsScreen } from '../../screens/counsellorHome/AbsenceAlertsScreen';
import { CounsellorHomeScreen } from '../../screens/counsellorHome/CounsellorHomeScreen';
import {
  AddIncidentScreen,
  EditIncidentScreen,
  HandleIncidentScreen,
  type AddIncidentParams,
} from '../../screens/incidents/IncidentFormScreens';
import { IncidentScreen } from '../../screens/incidents/IncidentScreen';
import { IncidentsScreen, type IncidentsParams } from '../../screens/incidents/IncidentsScreen';
import type { Schemas } from '../../services/api/types';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    CounsellorHome: undefined;
    AbsenceAlerts: undefined;
    Incidents: IncidentsParams;
    Incident: { incidentId: string };
    AddIncident: AddIncidentParams;
    EditIncident: { incident: Incident };
    HandleIncident: { incident: Incident };
    CounsellingCases: undefined;
    CounsellingCase: { caseId: string };
    OpenCase: OpenCaseParams;
    EditCase: CaseFormParams;
    CloseCase: CaseFormParams;
    AddCaseNote: AddNoteParams;
    EditCaseNote: { note: Schemas['CaseNoteDetail'] };
  }
}

const canManageCases = requireAny('manage_student_affairs');

export const counsellingFeature: Feature = {
  screens: {
    CounsellorHome: CounsellorHomeScreen,
    AbsenceAlerts: AbsenceAlertsScreen,
    Incidents: IncidentsScreen,
    Incident: IncidentScreen,
    AddIncident: AddIncidentScreen,
    EditIncident: EditIncidentScreen,
    HandleIncident: HandleIncidentScreen,
    CounsellingCases: CasesScreen,
    CounsellingCase: CaseScreen,
    OpenCase: OpenCaseScreen,
    EditCase: EditCaseScreen,
    CloseCase: CloseCaseScreen,
    AddCaseNote: AddNoteScreen,
    EditCaseNote: EditNoteScreen,
  },
  modules: [
    {
      route: 'CounsellorHome',
      titleKey: 'counsellorHome.workload',
      icon: House,
      isPermitted: ({ role }) => role === 'counsellor',
      tab: 'counsellorToday',
    },
    {
      route: 'Incidents',
      titleKey: 'incidents.title',
      icon: ShieldAlert,
      isPermitted: requireAny('manage_student_affairs', 'teach'),
      group: 'students',
      quickAction: { homes: ['counsellorToday'], order: 20 },
    },
    {
      route: 'CounsellingCases',
      titleKey: 'cases.title',
      icon: FolderHeart,
      isPermitted: canManageCases,
      group: 'students',
      tab: 'cases',
    },
    {
      route: 'OpenCase',
      titleKey: 'cases.open',
      icon: FolderPlus,
      isPermitted: canManageCases,
      quickAction: { homes: ['counsellorToday'], order: 10 },
    },
    {
      route: 'AbsenceAlerts',
      titleKey: 'counsellorHome.alerts.title',
      icon: CalendarX,
      isPermitted: canManageCases,
      group: 'students',
      quickAction: { homes: ['counsellorToday'], order: 40 },
    },
  ],
};
