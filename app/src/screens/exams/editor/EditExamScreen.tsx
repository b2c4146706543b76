import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen, useConfirm } from '../../../components';
import { useUpdateExam } from '../../../hooks/exams';
import { ApiError } from '../../../services/api/ApiError';
import type { Exam } from '../../../services/exams/scoring';
import { ExamLoader } from '../ExamLoader';
import { getExamContent, getExamValues, type ParsedExamForm } from './examForm';
import { QuestionsSection } from './QuestionsSection';
import { useExamForm } from './useExamForm';

const joinLines = (...lines: (string | false)[]) => lines.filter(Boolean).join('\n');

/** Returns a function that asks about the effect that `error` reports, and names it if accepted. */
function useEffectConfirmation() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async ({ code, details }: ApiError) => {
    const describeCount = (
      key: 'regradeChanged' | 'regradeEdited' | 'resetResults',
      name: string,
    ) => Boolean(details[name]) && t(`exams.editor.${key}`, { total: Number(details[name]) });

    if (code === 'regrade_unconfirmed') {
      const isConfirmed = await confirm({
        title: t('exams.editor.regradeTitle'),
        message: joinLines(
          describeCount('regradeChanged', 'changed_count'),
          describeCount('regradeEdited', 'edited_count'),
        ),
        confirmLabel: t('exams.editor.regrade'),
      });
      return isConfirmed ? 'regrade' : null;
    }
    if (code !== 'sheet_reset_unconfirmed') return null;
    const isConfirmed = await confirm({
      title: t('exams.editor.resetTitle'),
      message: joinLines(
        t('exams.editor.resetMessage'),
        describeCount('resetResults', 'result_count'),
      ),
      confirmLabel: t('exams.editor.reset'),
      cancelLabel: t('common.form.keepEditing'),
      isDestructive: true,
    });
    return isConfirmed ? 'sheet_reset' : null;
  };
}

function ExamEditor({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const updateExam = useUpdateExam(exam.id);
  const confirmEffect = useEffectConfirmation();
  const form = useExamForm(exam.id, getExamValues(exam));

  async function saveExam(values: ParsedExamForm) {
    const content = getExamContent(values);
    try {
      await updateExam.mutateAsync(content);
    } catch (error) {
      const confirmed_effect = error instanceof ApiError && (await confirmEffect(error));
      if (!confirmed_effect) throw error;
      await updateExam.mutateAsync({ ...content, confirmed_effect });
    }
  }

  return (
    <FormScreen
      title={t('exams.editor.editTitle')}
      subtitle={exam.title}
      form={form}
      onSubmit={saveExam}
    >
      {exam.is_printed && <Banner message={t('exams.editor.printedNotice')} />}
      <QuestionsSection form={form} />
    </FormScreen>
  );
}

export function EditExamScreen({ route }: StaticScreenProps<{ examId: string }>) {
  const { t } = useTranslation();

  return (
    <ExamLoader examId={route.params.examId} title={t('exams.editor.editTitle')}>
      {(exam) => <ExamEditor exam={exam} />}
    </ExamLoader>
  );
}
