import { z } from 'zod';

import { i18n } from '../../i18n';
import type { Assessment } from '../../services/grades/grid';
import { addDays, fieldRules } from '../../utils';
import { createPointsRule, MAX_POINTS } from './scores';

export const SCORED_KINDS = ['quiz', 'exam', 'coursework'] as const;

const DEFAULT_MAX_SCORE = '10';

export const assessmentSchema = z
  .object({
    kind: z.enum([...SCORED_KINDS, 'homework']),
    title: fieldRules.name,
    max_score: fieldRules.optionalNumber(createPointsRule(MAX_POINTS).gt(0)),
    date: fieldRules.selection,
    due_on: fieldRules.optionalSelection,
  })
  .refine(({ kind, max_score }) => kind === 'homework' || max_score !== null, {
    path: ['max_score'],
    error: () => i18n.t('validation.required'),
  })
  .refine(({ date, due_on }) => !due_on || due_on >= date, {
    path: ['due_on'],
    error: () => i18n.t('homework.dueBeforeAssigned'),
  });

type FormValues = z.input<typeof assessmentSchema>;

export function createFormValues(isHomework: boolean, date: string): FormValues {
  return isHomework
    ? { kind: 'homework', title: '', max_score: '', date, due_on: addDays(date, 1) }
    : { kind: 'quiz', title: '', max_score: DEFAULT_MAX_SCORE, date, due_on: '' };
}

export function convertToFormValues(assessment: Assessment): FormValues {
  const { kind, title, max_score, date, due_on } = assessment;
  return { kind, title, max_score: String(max_score ?? ''), date, due_on: due_on ?? '' };
}
