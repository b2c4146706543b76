import type { CrashReporter } from '../../app/src/services/device/crashReporter';

export const crashReporter: CrashReporter = {
  setRole: () => undefined,
  reportError: (error) => window.reportError(error),
};
