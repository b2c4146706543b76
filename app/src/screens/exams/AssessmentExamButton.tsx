import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useExams } from '../../hooks/exams';
import type { Schemas } from '../../services/api/types';

/** Opens the assessment's exam, or the editor if it has none. */
export function AssessmentExamButton({ assessment }: { assessment: Schemas['AssessmentSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: exams } = useExams(assessment.id);
  if (!exams || assessment.kind === 'homework') return null;
  const [exam] = exams;

  return (
    <Button
      variant="secondary"
      size="small"
      icon={ScanLine}
      label={t(exam ? 'exams.openForAssessment' : 'exams.createForAssessment')}
      onPress={() =>
        exam
          ? navigation.navigate('Exam', { examId: exam.id })
          : navigation.navigate('NewExam', { assessment })
      }
    />
  );
}
