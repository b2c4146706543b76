import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DeleteButton,
  EmptyState,
  Screen,
  ScrollBody,
  useDiscardGuard,
  useIsOnline,
  useToast,
} from '../../../components';
import { useDeleteExamResult, useSaveExamResult } from '../../../hooks/exams';
import { useMediaImage, useUploads } from '../../../hooks/media';
import type { Schemas } from '../../../services/api/types';
import type { Exam, ExamStudent } from '../../../services/exams/scoring';
import { joinRecordId } from '../../../services/media/uploadTargets';
import { useFormat } from '../../../utils';
import { UploadBanner } from '../../media/UploadBanner';
import { ExamLoader } from '../ExamLoader';
import { AnswerList } from './AnswerList';
import { SaveNotice } from './SaveNotice';
import { ScoreCard } from './ScoreCard';
import { useAnswerEdits } from './useAnswerEdits';

interface SavedResultProps {
  exam: Exam;
  student: ExamStudent;
  result: Schemas['ExamResult'];
}

function SavedResult({ exam, student, result }: SavedResultProps) {
  const { t } = useTranslation();
  const { formatClass } = useFormat();
  const toast = useToast();
  const isOnline = useIsOnline();
  const edits = useAnswerEdits(result.answers, []);
  const { mutate, isPending, error } = useSaveExamResult(exam.id);
  const storedPhoto = useMediaImage(result.image_key);
  const { uploads, discard } = useUploads('answerSheet', joinRecordId(exam.id, student.id));
  const [upload] = uploads;
  const deleteResult = useDeleteExamResult(exam.id, student.id);
  const { answers, isEdited } = edits;

  useDiscardGuard(isEdited);

  async function deleteWithPhoto() {
    await deleteResult.mutateAsync();
    if (upload) discard(upload.key);
  }

  function saveCorrection() {
    mutate(
      { student_id: student.id, scan_id: result.scan_id, exam_number: exam.exam_number, answers },
      { onSuccess: () => toast.showSuccess(t('common.form.saved')) },
    );
  }

  return (
    <Screen
      title={t('exams.review.savedTitle')}
      subtitle={exam.title}
      footer={
        exam.can_edit && (
          <>
            <SaveNotice error={error} />
            <Button
              label={t('common.actions.save')}
              isLoading={isPending}
              disabled={!isEdited || !isOnline}
              onPress={saveCorrection}
            />
          </>
        )
      }
    >
      <ScoreCard
        exam={exam}
        answers={answers}
        title={student.full_name}
        subtitle={formatClass(exam.school_class)}
      />
      <ScrollBody>
        {exam.can_edit && student.gradebook_score !== result.score && (
          <Banner tone="warning" message={t('exams.review.editedScore')} />
        )}
        {upload && <UploadBanner upload={upload} onDiscard={discard} />}
        <AnswerList
          exam={exam}
          edits={edits}
          photo={upload ? { source: { uri: upload.uri } } : storedPhoto}
        />
        {exam.can_edit && (
          <DeleteButton
            label={t('exams.review.delete')}
            title={t('exams.review.deleteTitle')}
            message={t('exams.review.deleteMessage')}
            onDelete={deleteWithPhoto}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function ExamResultScreen({
  route: { params },
}: StaticScreenProps<{ examId: string; studentId: string }>) {
  const { t } = useTranslation();
  const title = t('exams.review.savedTitle');

  function renderResult(exam: Exam) {
    const student = exam.students.find(({ id }) => id === params.studentId);
    if (student?.result) {
      // The key discards the answers on screen when the stored ones change.
      const { result } = student;
      return <SavedResult key={result.answers.join()} {...{ exam, student, result }} />;
    }
    return (
      <Screen title={title}>
        <EmptyState title={t('exams.detail.notGraded')} />
      </Screen>
    );
  }

  return (
    <ExamLoader examId={params.examId} title={title}>
      {renderResult}
    </ExamLoader>
  );
}
