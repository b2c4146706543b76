import type { Schemas } from './types';

/** The server's codes, plus those for a request that got no well-formed response. */
export type ErrorCode = Schemas['ErrorCode'] | 'network' | 'timeout' | 'unexpected';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    /** The HTTP status, or `null` when no response arrived. */
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
  }

  /** True when the server itself refused the request, so that repeating it cannot succeed. */
  get isPermanent(): boolean {
    if (this.status === null || this.code === 'unexpected') return false;
    return this.status < 500 && this.status !== 401 && this.status !== 429;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'unexpected';
}
