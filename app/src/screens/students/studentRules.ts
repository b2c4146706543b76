import { z } from 'zod';

import type { Student } from '../../hooks/students';
import { i18n } from '../../i18n';
import { fieldRules, normalizeDigits } from '../../utils';

const MAX_STUDENT_COUNT = 100;
const PHONE_PATTERN = /^\+?\d{7,15}$/;
// A number pasted from the phone's contacts carries direction marks.
const PHONE_SEPARATORS = /[\s().\u200e\u200f\u202a-\u202e\u2066-\u2069-]/g;

const phoneText = z
  .string()
  .transform((text) => normalizeDigits(text).replace(PHONE_SEPARATORS, ''));
const phone = z.string().regex(PHONE_PATTERN, { error: () => i18n.t('students.invalidPhone') });
const chosenStudents = z.array(z.custom<Student>());

export const studentRules = {
  studentNumber: fieldRules.name.transform(normalizeDigits),
  phone: phoneText.pipe(phone),
  optionalPhone: phoneText.transform((text) => text || null).pipe(phone.nullable()),
  /** Turns a StudentField's value into one id. */
  student: chosenStudents.transform(([student]) => student?.id ?? '').pipe(fieldRules.selection),
  /** Turns a multiple StudentField's value into ids. */
  students: chosenStudents
    .min(1, { error: () => i18n.t('validation.required') })
    .max(MAX_STUDENT_COUNT)
    .transform((students) => students.map(({ id }) => id)),
};
