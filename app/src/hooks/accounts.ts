import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';

export function useRequestPasswordCode() {
  return useMutation({
    mutationFn: (body: Schemas['PasswordCodeRequest']) =>
      api.post('/auth/forgot-password', { body, accessToken: null }),
  });
}

export function useActivateAccount() {
  return useMutation({
    mutationFn: (body: Schemas['ActivationRequest']) =>
      api.post('/auth/activate', { body, accessToken: null }),
  });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: (body: Schemas['PasswordChange']) => api.put('/me/password', { body }),
  });
}

export function useAccountSecurity() {
  return useQuery({
    queryKey: ['account-security'],
    queryFn: ({ signal }) => api.get('/me/security', { signal }),
  });
}

export function useRegenerateRecoveryCodes() {
  return useApiMutation(
    (body: Schemas['PasswordConfirmation']) => api.post('/me/recovery-codes', { body }),
    ['account-security'],
  );
}
