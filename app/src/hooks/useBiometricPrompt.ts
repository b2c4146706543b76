import { useCallback } from 'react';

import { i18n } from '../i18n';
import { useAdapters } from '../services/device/AdaptersContext';

/** Returns a function that shows the system prompt and resolves to true if the user passes it. */
export function useBiometricPrompt(messageKey: 'prompt' | 'confirmPrompt'): () => Promise<boolean> {
  const { biometrics } = useAdapters();
  return useCallback(
    () =>
      biometrics.authenticate({
        promptMessage: i18n.t(`accounts.lock.${messageKey}`),
        cancelLabel: i18n.t('common.actions.cancel'),
        fallbackLabel: i18n.t('accounts.lock.usePasscode'),
      }),
    [biometrics, messageKey],
  );
}
