import { z } from 'zod';

import type { Incident } from '../../hooks/incidents';
import { i18n } from '../../i18n';
import { fieldRules, getDateInZone, getTimeInZone } from '../../utils';
import { studentRules } from '../students/studentRules';
import { isCatalogued } from './categories';

/** The choice that reveals the free-text field. */
export const OTHER_CATEGORY = 'other';

export const incidentSchema = z
  .object({
    student_id: studentRules.student,
    category: fieldRules.selection,
    customCategory: fieldRules.optionalName,
    severity: z.int(),
    note: fieldRules.optionalNote,
    action_taken: fieldRules.optionalNote,
    date: fieldRules.selection,
    time: fieldRules.selection,
    is_referred: z.boolean(),
  })
  .refine(({ category, customCategory }) => category !== OTHER_CATEGORY || customCategory, {
    path: ['customCategory'],
    error: () => i18n.t('validation.required'),
  })
  .transform(({ student_id, is_referred, category, customCategory, ...details }) => ({
    student_id,
    is_referred,
    details: { ...details, category: category === OTHER_CATEGORY ? customCategory : category },
  }));

export type IncidentValues = z.input<typeof incidentSchema>;

export function buildEmptyValues(at: Date, timeZone: string): IncidentValues {
  return {
    student_id: [],
    category: '',
    customCategory: '',
    severity: 1,
    note: '',
    action_taken: '',
    date: getDateInZone(at, timeZone),
    time: getTimeInZone(at, timeZone),
    is_referred: false,
  };
}

export function buildIncidentValues(incident: Incident, timeZone: string): IncidentValues {
  const { student, category, severity, note, action_taken } = incident;
  return {
    ...buildEmptyValues(new Date(incident.at), timeZone),
    ...(isCatalogued(category)
      ? { category }
      : { category: OTHER_CATEGORY, customCategory: category }),
    student_id: [student],
    severity,
    note,
    action_taken,
  };
}
