import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../../components';
import { calculateScore, type Answers, type Exam } from '../../../services/exams/scoring';
import { useFormat } from '../../../utils';

interface ScoreCardProps {
  exam: Exam;
  answers: Answers;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

export function ScoreCard({ exam, answers, title, subtitle, onPress }: ScoreCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const score = formatNumber(calculateScore(exam, answers));
  const total = formatNumber(exam.max_score);

  return (
    <Card variant="hero" onPress={onPress} className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
      <View
        accessible
        role="status"
        aria-label={t('exams.review.score', { score, total })}
        className="flex-row items-baseline gap-1"
      >
        <Text variant="metric" tone="accent">
          {score}
        </Text>
        <Text variant="heading" tone="muted">
          {t('exams.review.outOf', { total })}
        </Text>
      </View>
    </Card>
  );
}
