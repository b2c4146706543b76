import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../../i18n';
import { createId } from '../../../services/api/createId';
import type { Exam } from '../../../services/exams/scoring';
import { MAX_QUESTION_COUNT, OPTION_COUNT } from '../../../services/omr';
import { fieldRules } from '../../../utils';
import { createPointsRule, MAX_POINTS } from '../../grades/scores';

export const EXAM_MODES = ['questions', 'keyOnly'] as const;
export const EXAM_KINDS = ['quiz', 'exam'] as const;
const MAX_QUESTION_LENGTH = 1000;

export interface QuestionValues {
  id: string;
  text: string;
  options: string[];
  correct: number | null;
}

/** The fields before `mode` describe a new assessment, and are hidden where one exists. */
export interface ExamFormValues {
  course: string;
  title: string;
  kind: (typeof EXAM_KINDS)[number];
  date: string;
  maxScore: string;
  mode: (typeof EXAM_MODES)[number];
  questions: QuestionValues[];
}

export type ExamControl = Control<ExamFormValues, unknown, unknown>;

function createSchema<Mode extends ExamFormValues['mode']>(mode: Mode) {
  const minimumLength = mode === 'keyOnly' ? 0 : 1;
  const question = z.object({
    id: z.string(),
    text: z.string().trim().min(minimumLength).max(MAX_QUESTION_LENGTH),
    options: z.array(fieldRules.optionalName.min(minimumLength)),
    correct: z.number({ error: () => i18n.t('exams.editor.chooseCorrect') }),
  });
  return z.object({
    course: fieldRules.selection,
    title: fieldRules.name,
    kind: z.enum(EXAM_KINDS),
    date: fieldRules.selection,
    maxScore: fieldRules.optionalNumber(createPointsRule(MAX_POINTS).gt(0)),
    mode: z.literal(mode),
    questions: z.array(question).min(1).max(MAX_QUESTION_COUNT),
  });
}

const schemaByMode = z.discriminatedUnion('mode', [
  createSchema('questions'),
  createSchema('keyOnly'),
]);
export type ParsedExamForm = z.output<typeof schemaByMode>;
export const examSchema: z.ZodType<ParsedExamForm, ExamFormValues> = schemaByMode;

export function createQuestion(): QuestionValues {
  return { id: createId(), text: '', options: Array<string>(OPTION_COUNT).fill(''), correct: null };
}

export function formatCourseKey(classId: string, subject: string): string {
  return `${classId}/${subject}`;
}

export function parseCourseKey(key: string) {
  const separatorIndex = key.indexOf('/');
  return { class_id: key.slice(0, separatorIndex), subject: key.slice(separatorIndex + 1) };
}

export function getExamValues(exam: Exam): ExamFormValues {
  return {
    course: formatCourseKey(exam.school_class.id, exam.subject),
    title: exam.title,
    kind: 'quiz',
    date: exam.date,
    maxScore: String(exam.max_score),
    mode: exam.is_key_only ? 'keyOnly' : 'questions',
    questions: exam.questions,
  };
}

export function getExamContent({ mode, questions }: ParsedExamForm) {
  return { is_key_only: mode === 'keyOnly', questions };
}
