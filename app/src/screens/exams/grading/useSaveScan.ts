import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useSaveExamResult } from '../../../hooks/exams';
import { useEnqueueUpload } from '../../../hooks/media';
import type { SheetScan } from '../../../hooks/useSheetScanner';
import type { Answers, ExamStudent } from '../../../services/exams/scoring';
import { joinRecordId } from '../../../services/media/uploadTargets';
import { getFirstName, useFormat } from '../../../utils';

/** Saves the result now and queues its photo, so that the next sheet never waits for an upload. */
export function useSaveScan(examId: string, scan: SheetScan) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const toast = useToast();
  const saveResult = useSaveExamResult(examId);
  const enqueueUpload = useEnqueueUpload('answerSheet');

  return useMutation({
    async mutationFn({ student, answers }: { student: ExamStudent; answers: Answers }) {
      const { score } = await saveResult.mutateAsync({
        student_id: student.id,
        scan_id: scan.id,
        exam_number: scan.examNumber,
        answers,
      });
      try {
        await enqueueUpload(joinRecordId(examId, student.id), scan.photoUri);
      } catch {
        return toast.showError(t('exams.review.photoFailed'));
      }
      const name = getFirstName(student.full_name);
      toast.showSuccess(t('exams.review.saved', { name, score: formatNumber(score) }));
    },
  });
}
