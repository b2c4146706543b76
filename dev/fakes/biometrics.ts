import type { Biometrics } from '../../app/src/services/device/biometrics';

/** The browser's dialog replaces the sensor. Set `biometrics` to `none` to unenrol. */
export const biometrics: Biometrics = {
  isEnrolled: async () => localStorage.getItem('biometrics') !== 'none',
  authenticate: async ({ promptMessage }) => window.confirm(promptMessage),
};
