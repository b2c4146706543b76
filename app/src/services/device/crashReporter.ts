import { captureException, init, setTag, type ErrorEvent } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface CrashReporter {
  setRole: (role: string | undefined) => void;
  reportError: (error: Error) => void;
}

/** Copies only listed fields. An error's message is left out, since it may quote any value. */
function removePersonalData(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    sdk: event.sdk,
    tags: { role: event.tags?.role },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

/** Without `dsn`, Sentry is never started and nothing is reported. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { setRole: () => undefined, reportError: () => undefined };
  init({
    dsn,
    release: `dawam@${Constants.expoConfig?.version}`,
    // Native events bypass `beforeSend` and hold request URLs, which may contain a permit code.
    // Without the native SDK there is also no disk queue, so an unsent event is dropped.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });
  return {
    setRole: (role) => setTag('role', role),
    reportError: (error) => void captureException(error),
  };
}
