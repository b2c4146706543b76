import { z } from 'zod';

import { i18n } from '../i18n';
import { parseNumber } from './text';

const NAME_MAX_LENGTH = 200;
export const NOTE_MAX_LENGTH = 10_000;
const EMAIL_MAX_LENGTH = 254;

const trimmedText = z.string().trim();

// NaN fails the number schema that follows, which reports "enter a number".
const convertToNumber = (text: string) => parseNumber(text) ?? NaN;

/** Rules shared by all forms, with the server's limits. Every input value is a string. */
export const fieldRules = {
  name: trimmedText.min(1).max(NAME_MAX_LENGTH),
  optionalName: trimmedText.max(NAME_MAX_LENGTH),
  note: trimmedText.min(1).max(NOTE_MAX_LENGTH),
  optionalNote: trimmedText.max(NOTE_MAX_LENGTH),
  email: trimmedText.min(1).max(EMAIL_MAX_LENGTH).toLowerCase().pipe(z.email()),
  optionalEmail: trimmedText
    .max(EMAIL_MAX_LENGTH)
    .toLowerCase()
    .transform((text) => text || null)
    .pipe(z.email().nullable()),
  /** For select, date and time fields, whose empty value is "". */
  selection: z.string().min(1),
  optionalSelection: z.string().transform((value) => value || null),
  /** Accepts Arabic-Indic digits. Example: `fieldRules.number(z.int().min(1))`. */
  number: (range: z.ZodType<number, number> = z.number()) =>
    trimmedText.min(1).transform(convertToNumber).pipe(range),
  optionalNumber: (range: z.ZodType<number, number> = z.number()) =>
    trimmedText.transform((text) => (text ? convertToNumber(text) : null)).pipe(range.nullable()),
};

function translateTooSmall({
  origin,
  minimum,
  inclusive,
}: z.core.$ZodRawIssue<z.core.$ZodIssueTooSmall>): string {
  const limit = Number(minimum);
  if (origin === 'array') return i18n.t('validation.minItems', { limit });
  if (origin === 'string') {
    return limit === 1 ? i18n.t('validation.required') : i18n.t('validation.minLength', { limit });
  }
  return i18n.t(inclusive ? 'validation.minimum' : 'validation.greaterThan', { limit });
}

function translateTooBig({
  origin,
  maximum,
  inclusive,
}: z.core.$ZodRawIssue<z.core.$ZodIssueTooBig>): string {
  const limit = Number(maximum);
  if (origin === 'array') return i18n.t('validation.maxItems', { limit });
  if (origin === 'string') return i18n.t('validation.maxLength', { limit });
  return i18n.t(inclusive ? 'validation.maximum' : 'validation.lessThan', { limit });
}

/** The zod error map for every rule that has no `error` of its own. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small') return translateTooSmall(issue);
  if (issue.code === 'too_big') return translateTooBig(issue);
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('validation.required');
  }
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return i18n.t('validation.email');
  if (issue.code === 'invalid_type' && issue.expected === 'int')
    return i18n.t('validation.integer');
  if (issue.code === 'invalid_type' && issue.expected === 'number')
    return i18n.t('validation.number');
  return i18n.t('validation.invalid');
}
