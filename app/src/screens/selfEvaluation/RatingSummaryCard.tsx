import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, ProgressRing, Text, useIsCompact } from '../../components';
import type { Domain, SelfEvaluation } from '../../hooks/selfEvaluation';
import { getRatingLevel, MAX_RATING } from '../../utils';
import { ChangeChip } from './RatingChips';
import { formatAverage } from './ratings';

export function RatingSummaryCard({ summary }: { summary: SelfEvaluation | Domain }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { average_rating: average, rated_count, criterion_count } = summary;
  const ratedText = t('selfEvaluation.ratedCount', { value: rated_count, total: criterion_count });

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-1">
          <Text variant="caption" tone="muted">
            {t('selfEvaluation.internalEstimate')}
          </Text>
          <Text variant={isCompact ? 'heading' : 'display'} weight="bold">
            {average === null
              ? t('selfEvaluation.unrated')
              : t(`selfEvaluation.ratings.${getRatingLevel(average)}`)}
          </Text>
          <ChangeChip current={average} previous={summary.previous_average_rating} />
        </View>
        <ProgressRing progress={(average ?? 0) / MAX_RATING}>
          <Text variant="title" maxFontSizeMultiplier={1}>
            {formatAverage(average)}
          </Text>
          <Text variant="micro" tone="muted" maxFontSizeMultiplier={1} className="-mt-1">
            {t('selfEvaluation.outOfFour')}
          </Text>
        </ProgressRing>
      </View>
      <View className="gap-1.5">
        <Text variant="caption" tone="muted">
          {ratedText}
        </Text>
        <ProgressBar progress={rated_count / criterion_count} label={ratedText} />
      </View>
    </Card>
  );
}
