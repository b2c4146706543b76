import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ProgressBar, Text } from '../../components';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import { useOptionLetters } from './Bubble';

interface QuestionAnalysisRowProps {
  number: number;
  question: Schemas['ExamQuestion'];
  analysis: Schemas['QuestionAnalysis'];
}

function getShareTone(share: number) {
  if (share >= 0.7) return 'success';
  return share >= 0.4 ? 'warning' : 'danger';
}

export function QuestionAnalysisRow({ number, question, analysis }: QuestionAnalysisRowProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const letters = useOptionLetters();
  const { correct_share: share, option_counts: counts, unanswered_count } = analysis;
  const label = t('exams.question', { number });
  const highestCount = Math.max(...counts);
  const tone = getShareTone(share);

  return (
    <View className="gap-2 py-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="label">{label}</Text>
          {question.text ? (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {question.text}
            </Text>
          ) : null}
        </View>
        <Text variant="heading" weight="bold" tone={tone}>
          {formatPercent(Math.round(share * 100))}
        </Text>
      </View>
      <ProgressBar label={label} progress={share} tone={tone} />
      <View className="flex-row flex-wrap gap-1.5">
        {counts.map((count, index) => (
          <Chip
            key={index}
            label={`${letters[index]}: ${count}`}
            {...(index === question.correct && { tone: 'success', icon: Check })}
          />
        ))}
        {unanswered_count > 0 && (
          <Chip label={`${t('exams.analysis.unanswered')}: ${unanswered_count}`} />
        )}
      </View>
      {counts[question.correct] !== highestCount && (
        <Text variant="caption" tone="warning">
          {t('exams.analysis.checkKey', { letter: letters[counts.indexOf(highestCount)] })}
        </Text>
      )}
    </View>
  );
}
