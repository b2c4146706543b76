import { z } from 'zod';

import type { Recognition } from '../../hooks/schoolLife';
import type { Student } from '../../hooks/students';
import { i18n } from '../../i18n';
import { fieldRules } from '../../utils';

export const AUDIENCES = ['students', 'staff'] as const;

const MAX_RECIPIENT_COUNT = 100;
const MAX_DETAILS_LENGTH = 300;

/** The recipients are in the field that `audience` names; the other one is ignored. */
export const recognitionSchema = z
  .object({
    audience: z.enum(AUDIENCES),
    students: z.array(z.custom<Student>()).max(MAX_RECIPIENT_COUNT),
    staff: z.array(z.string()).max(MAX_RECIPIENT_COUNT),
    title: fieldRules.name,
    details: z.string().trim().max(MAX_DETAILS_LENGTH),
    date: fieldRules.selection,
  })
  .superRefine((values, context) => {
    if (values[values.audience].length > 0) return;
    const message = i18n.t('validation.required');
    context.addIssue({ code: 'custom', path: [values.audience], message });
  })
  .transform(({ students, staff, ...values }) => ({
    ...values,
    recipient_ids: values.audience === 'staff' ? staff : students.map(({ id }) => id),
  }));

export function getFormValues(recognition: Recognition | undefined, today: string) {
  const { audience = 'students', recipients = [], title = '', details = '' } = recognition ?? {};
  return {
    audience,
    students: audience === 'students' ? recipients : [],
    staff: audience === 'staff' ? recipients.map(({ id }) => id) : [],
    title,
    details,
    date: recognition?.date ?? today,
  };
}
