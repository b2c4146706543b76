import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, ProgressBar, Text } from '../../components';
import type { Domain } from '../../hooks/selfEvaluation';
import type { StatusTone } from '../../theme';
import { MAX_RATING } from '../../utils';
import { RatingChip } from './RatingChips';
import { formatAverage } from './ratings';
import { useRatingLabels } from './useRatingLabels';

interface AverageBarProps {
  label: string;
  average: number | null;
  tone?: StatusTone;
}

function AverageBar({ label, average, tone }: AverageBarProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="caption" tone="muted" className="w-2/5">
        {label}
      </Text>
      <View className="flex-1">
        <ProgressBar progress={(average ?? 0) / MAX_RATING} label={label} tone={tone} />
      </View>
      <Text variant="caption" weight="semibold" align="end" className="min-w-8">
        {formatAverage(average)}
      </Text>
    </View>
  );
}

interface DomainCardProps {
  domain: Domain;
  yearName: string;
  previousYearName?: string;
  onPress: () => void;
}

export function DomainCard({ domain, yearName, previousYearName, onPress }: DomainCardProps) {
  const { t } = useTranslation();
  const { getTitle } = useRatingLabels();
  const { rated_count: value, criterion_count: total } = domain;

  return (
    <Card onPress={onPress} className="gap-1.5">
      <View className="mb-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Avatar text={domain.code} />
        <View className="grow basis-[45%]">
          <Text variant="heading">{getTitle(domain)}</Text>
          <Text variant="caption" tone="muted">
            {t('selfEvaluation.ratedCount', { value, total })}
          </Text>
        </View>
        <RatingChip rating={domain.average_rating} />
      </View>
      <AverageBar label={yearName} average={domain.average_rating} />
      {previousYearName && domain.previous_average_rating !== null ? (
        <AverageBar label={previousYearName} average={domain.previous_average_rating} tone="info" />
      ) : null}
    </Card>
  );
}
