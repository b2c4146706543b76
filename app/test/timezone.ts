import { runInThisContext } from 'node:vm';

// A test's own `process.env` is a copy, so assigning TZ there changes no date.
const { env } = runInThisContext('process') as NodeJS.Process;
const originalTimezone = env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setPhoneTimezone(originalTimezone));

/** Changes the timezone of `Date` until the test ends. */
export function setPhoneTimezone(timezone: string): void {
  env.TZ = timezone;
}
