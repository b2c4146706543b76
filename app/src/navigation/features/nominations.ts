import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Nomination } from '../../hooks/nominations';
import { NominationFormScreen } from '../../screens/nominations/NominationFormScreen';
import { NominationReviewScreen } from '../../screens/nominations/NominationReviewScreen';
import { NominationScreen } from '../../screens/nominations/NominationScreen';
import { NominationsScreen } from '../../screens/nominations/NominationsScreen';
import { requireAny, type Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Nominations: undefined;
    Nomination: { nominationId: string };
    NominationForm: { nomination: Nomination } | undefined;
    NominationReview: { nomination: Nomination };
  }
}

export const nominationsFeature: Feature = {
  screens: {
    Nominations: NominationsScreen,
    Nomination: NominationScreen,
    NominationForm: NominationFormScreen,
    NominationReview: NominationReviewScreen,
  },
  modules: [
    {
      route: 'Nominations',
      titleKey: 'nominations.title',
      icon: Sparkles,
      isPermitted: requireAny('teach', 'review_nominations'),
      group: 'students',
      quickAction: { homes: ['today'], order: 40, titleKey: 'nominations.quickAction' },
    },
  ],
};
