import Presentation from 'lucide-react-native/icons/presentation';

import type { VisitSummary } from '../../hooks/visits';
import { RubricScreen } from '../../screens/visits/RubricScreen';
import { VisitDetailScreen } from '../../screens/visits/VisitDetailScreen';
import { RescheduleVisitScreen, ScheduleVisitScreen } from '../../screens/visits/VisitFormScreens';
import { VisitsScreen } from '../../screens/visits/VisitsScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Visits: undefined;
    VisitDetail: { visitId: string };
    ScheduleVisit: { teacherId: string } | undefined;
    RescheduleVisit: { visit: VisitSummary };
    VisitRubric: undefined;
  }
}

const entryPoint = { route: 'Visits', titleKey: 'visits.title', icon: Presentation } as const;
const isManager = requireAny('manage_visits');

export const visitsFeature: Feature = {
  screens: {
    Visits: VisitsScreen,
    VisitDetail: VisitDetailScreen,
    ScheduleVisit: ScheduleVisitScreen,
    RescheduleVisit: RescheduleVisitScreen,
    VisitRubric: RubricScreen,
  },
  modules: [
    {
      ...entryPoint,
      isPermitted: isManager,
      group: 'administration',
      quickAction: { homes: ['dashboard'], order: 30 },
    },
    {
      ...entryPoint,
      isPermitted: (profile) => profile.permissions.includes('teach') && !isManager(profile),
      group: 'teaching',
    },
  ],
};
