import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Chip, EmptyState, ListCard, ListRow, Text } from '../../components';
import type { Exam, ExamStudent } from '../../services/exams/scoring';
import { useFormat } from '../../utils';
import { formatScore } from '../grades/scores';

function ResultRow({ examId, student }: { examId: string; student: ExamStudent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { result, gradebook_score: score } = student;
  const isEdited = score !== null && score !== result?.score;
  const openResult = () => navigation.navigate('ExamResult', { examId, studentId: student.id });

  return (
    <ListRow
      title={student.full_name}
      subtitle={format.formatList([
        !student.is_enrolled && t('exams.detail.leftClass'),
        isEdited && t('exams.detail.gradebookScore', { score: formatScore(score, format) }),
      ])}
      leading={<Avatar name={student.full_name} />}
      onPress={result ? openResult : undefined}
      trailing={
        result ? (
          <Text variant="heading" weight="bold" tone="accent">
            {format.formatNumber(result.score)}
          </Text>
        ) : (
          <Chip label={t('exams.detail.notGraded')} />
        )
      }
    />
  );
}

export function ExamResults({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  if (exam.students.length === 0) return <EmptyState title={t('exams.detail.noStudents')} />;

  return (
    <ListCard>
      {exam.students.map((student) => (
        <ResultRow key={student.id} examId={exam.id} student={student} />
      ))}
    </ListCard>
  );
}
