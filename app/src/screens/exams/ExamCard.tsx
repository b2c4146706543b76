import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Chip, Text, Touchable } from '../../components';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';
import { GradingProgress } from './GradingProgress';

type ExamSummary = Schemas['ExamSummary'];

const STATUS_CHIPS = {
  new: { icon: Printer },
  grading: { icon: ScanLine, tone: 'warning' },
  graded: { icon: Check, tone: 'success' },
} as const;

function getStatus({ is_printed, graded_count, student_count }: ExamSummary) {
  if (graded_count > 0 && graded_count >= student_count) return 'graded';
  return is_printed || graded_count > 0 ? 'grading' : 'new';
}

export function ExamCard({ exam }: { exam: ExamSummary }) {
  const { t } = useTranslation();
  const { formatClass, formatDate, formatList } = useFormat();
  const navigation = useNavigation();
  const status = getStatus(exam);
  const params = { examId: exam.id };

  return (
    <Card className="gap-3">
      <Touchable onPress={() => navigation.navigate('Exam', params)} className="gap-3">
        <View>
          <View className="flex-row items-start gap-3">
            <Text variant="heading" className="flex-1">
              {exam.title}
            </Text>
            <Chip label={t(`exams.status.${status}`)} {...STATUS_CHIPS[status]} />
          </View>
          <Text tone="muted">{formatList([exam.subject, formatClass(exam.school_class)])}</Text>
          <Text variant="caption" tone="muted">
            {formatList([
              formatDate(exam.date),
              t('exams.questionCount', { count: exam.question_count }),
            ])}
          </Text>
        </View>
        {status !== 'new' && (
          <GradingProgress graded={exam.graded_count} total={exam.student_count} />
        )}
      </Touchable>
      {status === 'grading' && exam.can_edit && (
        <Button
          size="small"
          variant="secondary"
          icon={ScanLine}
          label={t('exams.grade')}
          accessibilityLabel={t('exams.gradeExam', { title: exam.title })}
          onPress={() => navigation.navigate('ExamScan', params)}
        />
      )}
    </Card>
  );
}
