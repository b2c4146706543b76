import { z } from 'zod';

import { normalizeDigits } from '../../utils';

export const PASSWORD_MIN_LENGTH = 10;
const PASSWORD_MAX_LENGTH = 200;
// A code copied from the screen carries direction marks.
const SEPARATORS = /[\s\u200e\u200f\u2066-\u2069-]/g;

function createCodeRule(pattern: RegExp, error: () => string) {
  return z
    .string()
    .transform((code) => normalizeDigits(code).replace(SEPARATORS, ''))
    .pipe(z.string().regex(pattern, { error }));
}

export const credentialRules = {
  currentPassword: z.string().min(1).max(PASSWORD_MAX_LENGTH),
  newPassword: z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH),
  totpCode: (error: () => string) => createCodeRule(/^\d{6}$/, error),
  /** A recovery, invitation or reset code. */
  oneTimeCode: (error: () => string) => createCodeRule(/^[a-z\d]{12}$/i, error),
};
