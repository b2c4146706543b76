import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  ListCard,
  MetricTile,
  ProgressBar,
  QueryView,
  SectionHeader,
  Text,
} from '../../components';
import { useExamAnalysis } from '../../hooks/exams';
import type { Schemas } from '../../services/api/types';
import type { Exam } from '../../services/exams/scoring';
import { isolateLtr, useFormat } from '../../utils';
import { QuestionAnalysisRow } from './QuestionAnalysisRow';

function Distribution({ bands }: { bands: Schemas['ScoreBand'][] }) {
  const highestCount = Math.max(...bands.map((band) => band.result_count));

  return (
    <Card className="gap-2">
      {[...bands].reverse().map(({ from_percent, to_percent, result_count }) => {
        const label = isolateLtr(`${from_percent}–${to_percent === 100 ? 100 : to_percent - 1}%`);
        return (
          <View key={from_percent} className="flex-row items-center gap-3">
            <Text variant="caption" tone="muted" className="w-1/3">
              {label}
            </Text>
            <View className="flex-1">
              <ProgressBar label={label} progress={result_count / highestCount} />
            </View>
            <Text variant="label" align="end" className="min-w-7">
              {result_count}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

export function ExamAnalysis({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <QueryView
      query={useExamAnalysis(exam.id)}
      hideOfflineBanner
      isEmpty={(analysis) => analysis.result_count === 0}
      empty={{
        icon: ChartColumn,
        title: t('exams.analysis.emptyTitle'),
        message: t('exams.analysis.emptyMessage'),
      }}
    >
      {(analysis) => (
        <>
          <View className="flex-row gap-3">
            {(['mean', 'highest', 'lowest'] as const).map((name) => (
              <MetricTile
                key={name}
                label={t(`exams.analysis.${name}`)}
                value={formatNumber(analysis[`${name}_score`] ?? 0, 1)}
              />
            ))}
          </View>
          <SectionHeader title={t('exams.analysis.distribution')} />
          <Distribution bands={analysis.bands} />
          <SectionHeader title={t('exams.analysis.questions')} />
          <ListCard>
            {exam.questions.map(
              (question, index) =>
                analysis.questions[index] && (
                  <QuestionAnalysisRow
                    key={question.id}
                    number={index + 1}
                    question={question}
                    analysis={analysis.questions[index]}
                  />
                ),
            )}
          </ListCard>
        </>
      )}
    </QueryView>
  );
}
