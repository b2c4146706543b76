import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Chip,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../components';
import { useExam } from '../../hooks/exams';
import { countGraded, type Exam } from '../../services/exams/scoring';
import { useFormat } from '../../utils';
import { ExamActions } from './ExamActions';
import { ExamAnalysis } from './ExamAnalysis';
import { ExamPrintButton } from './ExamPrintButton';
import { ExamResults } from './ExamResults';
import { GradingProgress } from './GradingProgress';

const TABS = ['results', 'analysis'] as const;

function ExamSummary({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        <Chip tone="accent" label={t('exams.questionCount', { count: exam.questions.length })} />
        <Chip label={t('exams.maxScore', { score: formatNumber(exam.max_score) })} />
        <Chip label={formatDate(exam.date)} />
      </View>
      <GradingProgress {...countGraded(exam)} />
      {exam.can_edit && <ExamPrintButton exam={exam} />}
    </Card>
  );
}

export function ExamScreen({ route: { params } }: StaticScreenProps<{ examId: string }>) {
  const { t } = useTranslation();
  const { formatClass, formatList } = useFormat();
  const navigation = useNavigation();
  const query = useExam(params.examId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('results');
  const header = query.error?.isPermanent ? undefined : query.data;

  return (
    <Screen
      title={header?.title ?? t('exams.detail.title')}
      subtitle={header && formatList([header.subject, formatClass(header.school_class)])}
      actions={
        header?.can_edit && (
          <IconButton
            icon={Pencil}
            label={t('exams.editor.editTitle')}
            onPress={() => navigation.navigate('EditExam', params)}
          />
        )
      }
      footer={
        header?.can_edit && (
          <Button
            icon={ScanLine}
            label={t('exams.grade')}
            onPress={() => navigation.navigate('ExamScan', params)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(exam) => (
          <ScrollBody onRefresh={query.refetch}>
            <ExamSummary exam={exam} />
            <SegmentedControl
              options={TABS.map((value) => ({ value, label: t(`exams.detail.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'results' ? <ExamResults exam={exam} /> : <ExamAnalysis exam={exam} />}
            <ExamActions exam={exam} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
