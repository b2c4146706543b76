import { create } from 'zustand';

import type { ErrorCode } from '../services/api/ApiError';
import { createId } from '../services/api/createId';
import type { SecureStorage } from '../services/device/secureStorage';

export const SESSION_STORAGE_KEY = 'session';

export interface Tokens {
  access_token: string;
  refresh_token: string;
}

export interface Session {
  /** Identifies one sign-in, so that cached data and retries never cross to the next user. */
  id: string;
  tokens: Tokens;
}

interface SessionState {
  session: Session | null;
  /** Why the server ended the last session; the sign-in screen shows it. */
  endReason: ErrorCode | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, endReason: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession({ access_token, refresh_token }: Tokens): void {
  const session = { id: createId(), tokens: { access_token, refresh_token } };
  useSessionStore.setState({ session, endReason: null });
}

export function replaceTokens(sessionId: string, { access_token, refresh_token }: Tokens): void {
  if (getSession()?.id !== sessionId) return;
  useSessionStore.setState({ session: { id: sessionId, tokens: { access_token, refresh_token } } });
}

export function endSession(sessionId: string, endReason: ErrorCode | null): void {
  if (getSession()?.id === sessionId) useSessionStore.setState({ session: null, endReason });
}

/** Loads the stored session and stores each later change. Returns an unsubscribe function. */
export async function restoreSession(storage: SecureStorage): Promise<() => void> {
  // Android cannot decrypt values after a restore to another phone; the user then signs in again.
  const storedSession = await storage.getItem(SESSION_STORAGE_KEY).catch(() => null);
  useSessionStore.setState({ session: storedSession ? JSON.parse(storedSession) : null });
  return useSessionStore.subscribe(({ session }) => {
    if (session) void storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    else void storage.removeItem(SESSION_STORAGE_KEY);
  });
}
