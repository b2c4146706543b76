import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { Chip, Text } from '../../components';
import { getRatingLevel, isolateLtr, RATING_TONES } from '../../utils';

/** Names the level nearest to a rating or an average. */
export function RatingChip({ rating }: { rating: number | null }) {
  const { t } = useTranslation();
  if (rating === null) return <Chip label={t('selfEvaluation.unrated')} />;
  const level = getRatingLevel(rating);
  return <Chip tone={RATING_TONES[level]} label={t(`selfEvaluation.ratings.${level}`)} />;
}

interface ChangeChipProps {
  current: number | null;
  previous: number | null;
}

/** Renders nothing unless both years have a figure. */
export function ChangeChip({ current, previous }: ChangeChipProps) {
  const { t } = useTranslation();
  if (current === null || previous === null) return null;
  if (current === previous) return <Chip label={t('selfEvaluation.noChange')} />;
  const hasRisen = current > previous;
  const change = isolateLtr(`${hasRisen ? '+' : ''}${(current - previous).toFixed(2)}`);

  return (
    <Chip
      tone={hasRisen ? 'success' : 'danger'}
      icon={hasRisen ? TrendingUp : TrendingDown}
      label={t('selfEvaluation.change', { change })}
    />
  );
}

export function PreviousRating({ rating }: { rating: number | null }) {
  const { t } = useTranslation();
  if (rating === null) return null;
  const value = t(`selfEvaluation.ratings.${getRatingLevel(rating)}`);

  return (
    <Text variant="caption" tone="muted">
      {t('selfEvaluation.previousValue', { value })}
    </Text>
  );
}
