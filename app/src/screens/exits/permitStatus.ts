import type { Permit } from '../../hooks/exits';
import type { StatusTone } from '../../theme';

export type PermitStatus = Permit['state'] | 'scheduled';

export const STATUS_TONES: Record<PermitStatus, StatusTone | undefined> = {
  requested: 'warning',
  scheduled: 'accent',
  issued: 'success',
  used: 'info',
  expired: undefined,
  revoked: 'danger',
  declined: 'danger',
};

/** Follows the clock, since no live update announces the start or end of a window. */
export function getPermitStatus(
  { state, valid_from, valid_until }: Permit,
  now: Date,
): PermitStatus {
  if (state !== 'requested' && state !== 'issued') return state;
  if (new Date(valid_until) <= now) return 'expired';
  return state === 'issued' && new Date(valid_from) > now ? 'scheduled' : state;
}

export function getPermitSection(status: PermitStatus) {
  if (status === 'requested') return 'requested';
  return status === 'issued' || status === 'scheduled' ? 'issued' : 'finished';
}
