import { useTranslation } from 'react-i18next';

import type { FrameworkNode } from '../../hooks/selfEvaluation';
import { getNodeTitle, RATING_TONES, RATINGS } from './ratings';

export function useRatingLabels() {
  const { t, i18n } = useTranslation();

  return {
    getTitle: (node: FrameworkNode) => getNodeTitle(node, i18n.language),
    ratingOptions: RATINGS.map((rating) => ({
      value: rating as number,
      label: `${rating}\n${t(`selfEvaluation.ratings.${rating}`)}`,
      tone: RATING_TONES[rating],
    })),
  };
}
