import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components';
import { useCreateExam } from '../../../hooks/exams';
import { createId } from '../../../services/api/createId';
import type { Schemas } from '../../../services/api/types';
import type { Exam } from '../../../services/exams/scoring';
import { useToday } from '../../../utils';
import { AssessmentFields } from './AssessmentFields';
import {
  createQuestion,
  formatCourseKey,
  getExamContent,
  getExamValues,
  parseCourseKey,
  type ExamFormValues,
  type ParsedExamForm,
} from './examForm';
import { QuestionsSection } from './QuestionsSection';
import { useExamForm } from './useExamForm';

export type NewExamParams = {
  /** The gradebook column to grade into. Without it, the exam creates one. */
  assessment?: Schemas['AssessmentSummary'];
  /** An exam to copy. */
  source?: Exam;
};

function getInitialValues({ assessment, source }: NewExamParams, date: string): ExamFormValues {
  if (source) return { ...getExamValues(source), course: '', date };
  return {
    course: assessment ? formatCourseKey(assessment.class_id, assessment.subject) : '',
    title: assessment?.title ?? '',
    kind: 'quiz',
    date,
    maxScore: '',
    mode: 'questions',
    questions: [createQuestion()],
  };
}

export function NewExamScreen({
  route: { params = {} },
}: StaticScreenProps<NewExamParams | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createExam = useCreateExam();
  const today = useToday();
  const [id] = useState(createId);
  const [initialValues] = useState(() => getInitialValues(params, today));
  const { assessment, source } = params;
  const form = useExamForm(`new:${assessment?.id ?? source?.id ?? ''}`, initialValues);

  function saveExam(values: ParsedExamForm) {
    const { course, title, kind, date, maxScore, questions } = values;
    const max_score = maxScore ?? questions.length;
    return createExam.mutateAsync({
      id,
      assessment: assessment?.id ?? { id, ...parseCourseKey(course), title, kind, date, max_score },
      ...getExamContent(values),
    });
  }

  return (
    <FormScreen
      title={t('exams.add')}
      subtitle={assessment?.title}
      form={form}
      onSubmit={saveExam}
      onSaved={() => navigation.dispatch(StackActions.replace('Exam', { examId: id }))}
    >
      {!assessment && <AssessmentFields control={form.control} />}
      <QuestionsSection form={form} />
    </FormScreen>
  );
}
