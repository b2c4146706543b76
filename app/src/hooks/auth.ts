import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { endSession, getSession } from '../store/session';

export function useSignIn() {
  return useMutation({
    mutationFn: (body: Schemas['SignInRequest']) =>
      api.post('/auth/sign-in', { body, accessToken: null }),
  });
}

/** Starts an enrolment once per MFA token. */
export function useMfaEnrolment(mfaToken: string) {
  return useQuery({
    queryKey: ['mfa-enrolment', mfaToken],
    queryFn: ({ signal }) => api.post('/auth/mfa/enrol', { accessToken: mfaToken, signal }),
    staleTime: Infinity,
    meta: { persist: false },
  });
}

export function useVerifyMfaCode(mfaToken: string) {
  return useMutation({
    mutationFn: (code: string) =>
      api.post('/auth/mfa/verify', { body: { code }, accessToken: mfaToken }),
  });
}

/** Signs out on the phone at once, also offline, and revokes the session if the server answers. */
export function signOut(): void {
  const session = getSession();
  if (!session) return;
  endSession(session.id, null);
  const body = { refresh_token: session.tokens.refresh_token };
  api.post('/auth/sign-out', { body, accessToken: null }).catch(() => undefined);
}
