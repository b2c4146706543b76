import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../components';
import { useExams } from '../../hooks/exams';
import type { Schemas } from '../../services/api/types';

interface AssessmentExamRowProps {
  assessment: Schemas['AssessmentSummary'];
  /** Closes the sheet that holds the row. */
  onClose: () => void;
}

/** Opens the assessment's exam, or the editor if it has none. */
export function AssessmentExamRow({ assessment, onClose }: AssessmentExamRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: exams, isError } = useExams(assessment.id);
  const exam = exams?.[0];

  function openExam() {
    onClose();
    if (exam) navigation.navigate('Exam', { examId: exam.id });
    else if (exams) navigation.navigate('NewExam', { assessment });
    else navigation.navigate('Exams');
  }

  return (
    <ListRow
      leading={<Avatar icon={ScanLine} />}
      title={t(exams && !exam ? 'exams.createForAssessment' : 'exams.openForAssessment')}
      disabled={!exams && !isError}
      onPress={openExam}
    />
  );
}
