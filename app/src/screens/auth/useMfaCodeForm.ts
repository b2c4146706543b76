import { z } from 'zod';

import { useHaptics, useZodForm } from '../../components';
import { useVerifyMfaCode } from '../../hooks/auth';
import { i18n, translateError } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { credentialRules } from './credentialRules';

export type MfaCodeKind = 'totp' | 'recovery';
export type MfaCodeForm = ReturnType<typeof useMfaCodeForm>;

function createCodeSchema(kind: MfaCodeKind) {
  const createRule = kind === 'totp' ? credentialRules.totpCode : credentialRules.oneTimeCode;
  return z.object({ code: createRule(() => i18n.t(`auth.mfa.${kind}.invalid`)) });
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
