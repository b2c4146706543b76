import { useTranslation } from 'react-i18next';

import type { FrameworkNode } from '../../hooks/selfEvaluation';
import { getItemTitle, RATING_LEVELS, RATING_TONES } from '../../utils';

export function useRatingLabels() {
  const { t, i18n } = useTranslation();

  return {
    getTitle: (node: FrameworkNode) => getItemTitle(node, i18n.language),
    ratingOptions: RATING_LEVELS.map((rating) => ({
      value: rating as number,
      label: `${rating}\n${t(`selfEvaluation.ratings.${rating}`)}`,
      tone: RATING_TONES[rating],
    })),
  };
}
