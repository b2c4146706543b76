import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import type { Rating } from '../../hooks/visits';
import { RATING_TONES } from '../../utils';

export function RatingChip({ rating }: { rating: Rating }) {
  const { t } = useTranslation();
  const tone = rating === 'not_observed' ? undefined : RATING_TONES[rating];
  return <Chip tone={tone} label={t(`visits.ratings.${rating}`)} />;
}
