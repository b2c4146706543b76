import { delay } from 'msw';

import { buildProfile } from '../../../test/factories/profile';
import { buildSheet } from '../../../test/factories/sheets';
import { createErrorResponse, createNetworkFailure, mockApi } from '../../../test/mockApi';
import { useConnectivityStore } from '../../store/connectivity';
import { getSession, startSession, useSessionStore } from '../../store/session';
import { api } from './client';

const NEW_TOKENS = { access_token: 'new-access', refresh_token: 'new-refresh' };

function mockProfileWithExpiredToken() {
  return mockApi.get('/me', ({ accessToken }) =>
    accessToken === 'old-access' ? createErrorResponse(401, 'unauthenticated') : buildProfile(),
  );
}

beforeEach(() => startSession({ access_token: 'old-access', refresh_token: 'old-refresh' }));

test('encodes path parameters', async () => {
  const requests = mockApi.get('/sheets/{sheet_id}/entries', buildSheet());

  await api.get('/sheets/{sheet_id}/entries', { path: { sheet_id: 'a/b?c' } });

  expect(requests[0]?.path).toEqual({ sheet_id: 'a/b?c' });
});

test('throws the code, status and details of a refusal', async () => {
  mockApi.get('/me', createErrorResponse(409, 'conflict', { student_ids: ['ahmed'] }));

  await expect(api.get('/me')).rejects.toMatchObject({
    code: 'conflict',
    status: 409,
    details: { student_ids: ['ahmed'] },
  });
});

test('reads the error code of a refused download', async () => {
  mockApi.get('/me', createErrorResponse(403, 'forbidden'));

  await expect(api.download('/me')).rejects.toMatchObject({ code: 'forbidden' });
});

test("treats a proxy's error page as temporary", async () => {
  mockApi.get('/me', new Response('<html>Blocked</html>', { status: 403 }));

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unexpected', isPermanent: false });
});

test('reports a slow response as a timeout', async () => {
  mockApi.get('/me', () => delay(500).then(() => buildProfile()));

  await expect(api.get('/me', { timeoutMs: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test('marks the server unreachable when no response arrives', async () => {
  mockApi.get('/me', createNetworkFailure);

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network' });

  expect(useConnectivityStore.getState().isServerReachable).toBe(false);
});

test('refreshes once for concurrent 401 responses', async () => {
  mockProfileWithExpiredToken();
  const refreshRequests = mockApi.post('/auth/refresh', NEW_TOKENS);

  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(refreshRequests.map(({ body }) => body)).toEqual([{ refresh_token: 'old-refresh' }]);
});

test('ends the session when the refresh is refused', async () => {
  mockProfileWithExpiredToken();
  mockApi.post('/auth/refresh', createErrorResponse(401, 'unauthenticated'));

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(getSession()).toBeNull();
});

test('keeps the session when the refresh gets no response', async () => {
  mockProfileWithExpiredToken();
  mockApi.post('/auth/refresh', createNetworkFailure);

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network' });

  expect(getSession()?.tokens.refresh_token).toBe('old-refresh');
});

test('ends the session with the reason when the account is disabled', async () => {
  mockApi.get('/me', createErrorResponse(403, 'account_disabled'));

  await expect(api.get('/me')).rejects.toMatchObject({ status: 403 });

  expect(useSessionStore.getState()).toEqual({ session: null, endReason: 'account_disabled' });
});

test("does not repeat a request with the next user's token", async () => {
  const requests = mockProfileWithExpiredToken();
  mockApi.post('/auth/refresh', () => {
    startSession({ access_token: 'other-access', refresh_token: 'other-refresh' });
    return NEW_TOKENS;
  });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(requests.map(({ accessToken }) => accessToken)).toEqual(['old-access']);
});
