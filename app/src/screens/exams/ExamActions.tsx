import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { Button, DeleteButton, useToast } from '../../components';
import { useDeleteExam } from '../../hooks/exams';
import { useShareDownload } from '../../hooks/printing';
import { api } from '../../services/api/client';
import type { Exam } from '../../services/exams/scoring';

export function ExamActions({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const shareDownload = useShareDownload();
  const deleteExam = useDeleteExam(exam.id);
  const { pdf_key } = exam;

  function sharePdf(key: string) {
    const fetchBytes = () => api.download('/media/{key}', { path: { key } });
    shareDownload.mutate(
      { name: exam.title, extension: 'pdf', fetchBytes },
      { onError: toast.showError },
    );
  }

  return (
    <>
      {pdf_key !== null && (
        <Button
          variant="secondary"
          icon={FileDown}
          label={t('exams.detail.sharePdf')}
          isLoading={shareDownload.isPending}
          onPress={() => sharePdf(pdf_key)}
        />
      )}
      {exam.can_edit && (
        <>
          <Button
            variant="secondary"
            icon={Copy}
            label={t('exams.detail.copy')}
            onPress={() => navigation.navigate('NewExam', { source: exam })}
          />
          <DeleteButton
            label={t('exams.detail.delete')}
            title={t('exams.detail.deleteTitle')}
            message={t('exams.detail.deleteMessage')}
            onDelete={deleteExam.mutateAsync}
          />
        </>
      )}
    </>
  );
}
