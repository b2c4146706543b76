import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export interface BiometricPrompt {
  promptMessage: string;
  cancelLabel: string;
  fallbackLabel: string;
}

export interface Biometrics {
  isEnrolled: () => Promise<boolean>;
  /** Asks for a fingerprint or face, with the device passcode as the fallback. Never rejects. */
  authenticate: (prompt: BiometricPrompt) => Promise<boolean>;
}

export const biometrics: Biometrics = {
  isEnrolled: () => isEnrolledAsync().catch(() => false),
  authenticate: (prompt) =>
    authenticateAsync({ ...prompt, disableDeviceFallback: false }).then(
      ({ success }) => success,
      () => false,
    ),
};
