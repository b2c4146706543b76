import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import PartyPopper from 'lucide-react-native/icons/party-popper';

import type { Activity, Recognition } from '../../hooks/schoolLife';
import { ActivitiesScreen } from '../../screens/activities/ActivitiesScreen';
import { ActivityFormScreen } from '../../screens/activities/ActivityFormScreen';
import {
  CalendarEventFormScreen,
  type CalendarEventFormParams,
} from '../../screens/calendar/CalendarEventFormScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { RecognitionDetailScreen } from '../../screens/recognition/RecognitionDetailScreen';
import { RecognitionFormScreen } from '../../screens/recognition/RecognitionFormScreen';
import { RecognitionsScreen } from '../../screens/recognition/RecognitionsScreen';
import type { Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Activities: undefined;
    ActivityForm: { activity: Activity } | undefined;
    Calendar: undefined;
    CalendarEventForm: CalendarEventFormParams;
    Recognitions: undefined;
    RecognitionDetail: { recognitionId: string };
    RecognitionForm: { recognition: Recognition } | undefined;
  }
}

const forAllStaff = { isPermitted: () => true, group: 'school' } as const;

export const schoolLifeFeature: Feature = {
  screens: {
    Activities: ActivitiesScreen,
    ActivityForm: ActivityFormScreen,
    Calendar: CalendarScreen,
    CalendarEventForm: CalendarEventFormScreen,
    Recognitions: RecognitionsScreen,
    RecognitionDetail: RecognitionDetailScreen,
    RecognitionForm: RecognitionFormScreen,
  },
  modules: [
    {
      ...forAllStaff,
      route: 'Calendar',
      titleKey: 'calendar.title',
      icon: CalendarDays,
      quickAction: { homes: ['today', 'dashboard'], order: 70 },
    },
    { ...forAllStaff, route: 'Activities', titleKey: 'activities.title', icon: PartyPopper },
    { ...forAllStaff, route: 'Recognitions', titleKey: 'recognition.title', icon: Award },
  ],
};
