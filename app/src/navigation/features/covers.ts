import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Scale from 'lucide-react-native/icons/scale';

import { AbsenceFormScreen } from '../../screens/covers/AbsenceFormScreen';
import { CoverDistributionScreen } from '../../screens/covers/CoverDistributionScreen';
import { CoverFairnessScreen } from '../../screens/covers/CoverFairnessScreen';
import { CoverInboxScreen } from '../../screens/covers/CoverInboxScreen';
import { CoverTabBadge } from '../../screens/covers/CoverTabBadge';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    CoverDistribution: { date?: string } | undefined;
    AbsenceForm: { date: string; periodCount: number };
    CoverFairness: { date: string } | undefined;
    CoverInbox: { coverId?: string } | undefined;
  }
}

export const coversFeature: Feature = {
  screens: {
    CoverDistribution: CoverDistributionScreen,
    AbsenceForm: AbsenceFormScreen,
    CoverFairness: CoverFairnessScreen,
    CoverInbox: CoverInboxScreen,
  },
  modules: [
    {
      route: 'CoverDistribution',
      titleKey: 'covers.distribution.title',
      icon: Repeat2,
      isPermitted: requireAny('read_covers'),
      group: 'administration',
      tab: 'coverDistribution',
    },
    {
      route: 'CoverFairness',
      titleKey: 'covers.fairness.title',
      icon: Scale,
      isPermitted: requireAny('read_covers'),
      group: 'administration',
    },
    {
      route: 'CoverInbox',
      titleKey: 'covers.inbox.title',
      icon: Repeat2,
      // Gate staff have the teacher role, and take covers only if they also teach.
      isPermitted: ({ role, assignment_kinds: kinds }) =>
        role === 'teacher' && (kinds.includes('teach') || !kinds.includes('gate')),
      group: 'teaching',
      tab: 'coverInbox',
      TabBadge: CoverTabBadge,
    },
  ],
};
