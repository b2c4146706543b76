import { close, flush, getClient, addBreadcrumb, setExtra, setUser } from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));

async function captureRequestBody(): Promise<string> {
  fetchSpy.mockClear();
  const reporter = createCrashReporter('https://key@sentry.test/1');
  reporter.setRole('teacher');
  addBreadcrumb({ type: 'http', data: { url: 'https://api.test/exit/permit-code' } });
  setExtra('authorization', 'access-token');
  setUser({ email: 'khalid@school.test' });
  reporter.reportError(new TypeError('No score for Ahmad'));
  await flush();
  await close();
  return String(fetchSpy.mock.calls[0]?.[1]?.body);
}

test('without a DSN, Sentry is not started', () => {
  createCrashReporter(undefined);

  expect(getClient()).toBeUndefined();
});

test('a report holds the role and the error type, and no personal data', async () => {
  const body = await captureRequestBody();

  expect(body).toContain('"tags":{"role":"teacher"}');
  expect(body).toContain('"type":"TypeError"');
  expect(body).not.toMatch(/Ahmad|permit-code|access-token|khalid/);
});
