import { useEffect, useRef, useState } from 'react';

import { useHaptics, useIsOnline } from '../../components';
import { useLookUpToken, useRecordExit, type ExitAttempt, type GatePermit } from '../../hooks/gate';
import type { ApiError, ErrorCode } from '../../services/api/ApiError';
import { createId } from '../../services/api/createId';
import { useSchoolClock } from '../../utils';

export type Scan =
  | { step: 'scanning' }
  | { step: 'unrecognised' }
  | { step: 'checking'; token: string }
  | { step: 'failed'; token: string; error: ApiError }
  | ({ step: 'found'; error?: ApiError } & ExitAttempt)
  | ({ step: 'recorded' } & ExitAttempt);

const TOKEN_PATTERN = /^[0-9a-f]{32}$/;
/** A code counts as shown again only after this long out of the camera's view. */
const RESCAN_DELAY_MS = 2_000;
const SUCCESS_DURATION_MS = 3_000;

const VERDICTS_BY_ERROR: Partial<Record<ErrorCode, GatePermit['verdict']>> = {
  permit_already_used: 'used',
  permit_expired: 'expired',
  permit_not_yet_valid: 'not_yet_valid',
  permit_revoked: 'revoked',
};

/** The gate's steps from a scanned code or a picked name to a recorded exit or a refusal. */
export function useGateScan() {
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const { getNow } = useSchoolClock();
  const lookUp = useLookUpToken();
  const recordExit = useRecordExit();
  const [scan, setScan] = useState<Scan>({ step: 'scanning' });
  const lastSeenMsByCode = useRef(new Map<string, number>());
  const resumeScanning = () => setScan({ step: 'scanning' });

  useEffect(() => {
    if (scan.step !== 'recorded') return undefined;
    const timer = setTimeout(() => setScan({ step: 'scanning' }), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [scan]);

  function showRefusal(refusal: Scan) {
    haptics.error();
    setScan(refusal);
  }

  function showPermit(permit: GatePermit, token?: string) {
    haptics[permit.verdict === 'valid' ? 'select' : 'error']();
    setScan({ step: 'found', permit, token, idempotencyKey: createId() });
  }

  function checkToken(token: string) {
    if (!isOnline) return showRefusal({ step: 'scanning' });
    if (!TOKEN_PATTERN.test(token)) return showRefusal({ step: 'unrecognised' });
    setScan({ step: 'checking', token });
    lookUp.mutate(token, {
      onSuccess: (permit) => showPermit(permit, token),
      onError: (error) =>
        showRefusal(
          error.code === 'permit_not_recognised'
            ? { step: 'unrecognised' }
            : { step: 'failed', token, error },
        ),
    });
  }

  /** The camera reports a code many times a second. A new code replaces only a finished result. */
  function handleCode(code: string) {
    const nowMs = getNow().getTime();
    const isRepeat = nowMs - (lastSeenMsByCode.current.get(code) ?? 0) < RESCAN_DELAY_MS;
    const isBusy =
      scan.step === 'checking' || (scan.step === 'found' && scan.permit.verdict === 'valid');
    const isCurrent =
      (isBusy || scan.step === 'recorded') && 'token' in scan && scan.token === code;
    if (isBusy && !isCurrent) return;
    lastSeenMsByCode.current.set(code, nowMs);
    if (!isRepeat && !isCurrent) checkToken(code);
  }

  function confirmExit(attempt: ExitAttempt) {
    recordExit.mutate(attempt, {
      onSuccess(permit) {
        haptics.success();
        setScan({ ...attempt, step: 'recorded', permit });
      },
      onError(error) {
        const verdict = VERDICTS_BY_ERROR[error.code];
        if (!verdict) return showRefusal({ ...attempt, step: 'found', error });
        const used_at = error.details.used_at as string | null;
        const permit = { ...attempt.permit, verdict, used_at };
        showRefusal({ ...attempt, step: 'found', permit, error: undefined });
      },
    });
  }

  return {
    scan,
    isRecording: recordExit.isPending,
    handleCode,
    checkToken,
    showPermit,
    confirmExit,
    resumeScanning,
  };
}
