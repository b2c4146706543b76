import type { AxiosRequestConfig } from 'axios';

import { endSession, getSession, replaceTokens, type Session } from '../../store/session';
import { ApiError, getErrorCode, type ErrorCode } from './ApiError';
import { sendRequest } from './http';
import type { ResponseBody } from './types';

const SESSION_ENDING_CODES: ErrorCode[] = [
  'unauthenticated',
  'account_disabled',
  'subscription_inactive',
];

const refreshesByToken = new Map<string, Promise<void>>();

function endSessionIfRevoked(session: Session, error: unknown): void {
  const code = getErrorCode(error);
  if (SESSION_ENDING_CODES.includes(code)) endSession(session.id, code);
}

async function rotateTokens(session: Session): Promise<void> {
  const { refresh_token } = session.tokens;
  try {
    const tokens = await sendRequest<ResponseBody<'post', '/auth/refresh'>>(
      { method: 'post', url: '/auth/refresh', data: { refresh_token } },
      null,
    );
    replaceTokens(session.id, tokens);
  } catch (error) {
    endSessionIfRevoked(session, error);
    throw error;
  } finally {
    refreshesByToken.delete(refresh_token);
  }
}

/** Replaces the tokens of `expiredSession`. Concurrent callers share one request. */
export async function refreshSession(expiredSession: Session): Promise<void> {
  const { refresh_token } = expiredSession.tokens;
  if (getSession()?.tokens.refresh_token !== refresh_token) return;
  const refresh = refreshesByToken.get(refresh_token) ?? rotateTokens(expiredSession);
  refreshesByToken.set(refresh_token, refresh);
  await refresh;
}

async function sendWithRefresh<Body>(config: AxiosRequestConfig, session: Session): Promise<Body> {
  try {
    return await sendRequest<Body>(config, session.tokens.access_token);
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') throw error;
    await refreshSession(session);
    const refreshedSession = getSession();
    if (refreshedSession?.id !== session.id) throw error;
    return sendRequest<Body>(config, refreshedSession.tokens.access_token);
  }
}

/** Sends a request as the signed-in user. A 401 causes one refresh, then ends the session. */
export async function sendSessionRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const session = getSession();
  if (!session) throw new ApiError('unauthenticated', 401);
  try {
    return await sendWithRefresh<Body>(config, session);
  } catch (error) {
    endSessionIfRevoked(session, error);
    throw error;
  }
}
