import { z } from 'zod';

import { useHaptics, useZodForm } from '../../components';
import { useVerifyMfaCode } from '../../hooks/auth';
import { i18n, translateError } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { normalizeDigits } from '../../utils';

export type MfaCodeKind = 'totp' | 'recovery';
export type MfaCodeForm = ReturnType<typeof useMfaCodeForm>;

const CODE_PATTERNS = { totp: /^\d{6}$/, recovery: /^[a-z\d]{12}$/i };

function createCodeSchema(kind: MfaCodeKind) {
  const error = () => i18n.t(`auth.mfa.${kind}.invalid`);
  return z.object({
    code: z
      .string()
      .transform((code) => normalizeDigits(code).replace(/[\s-]/g, ''))
      .pipe(z.string().regex(CODE_PATTERNS[kind], { error })),
  });
}

/** The code field's state and its submission, shared by verification and enrolment. */
export function useMfaCodeForm(
  kind: MfaCodeKind,
  mfaToken: string,
  onVerified: (result: Schemas['MfaVerifyResponse']) => void,
) {
  const haptics = useHaptics();
  const form = useZodForm(createCodeSchema(kind), { code: '' });
  const { mutate: verifyCode, isPending } = useVerifyMfaCode(mfaToken);

  function showFailure(error: unknown) {
    haptics.error();
    form.setError('code', { message: translateError(error) });
  }

  const submitCode = form.handleSubmit(({ code }) => {
    // Each code is accepted once, so a second request with it would fail.
    if (!isPending) verifyCode(code, { onSuccess: onVerified, onError: showFailure });
  });

  return { kind, form, submitCode, isPending };
}
