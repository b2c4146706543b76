import { z } from 'zod';

import { i18n } from '../../i18n';
import type { ScoreValue } from '../../store/scoreEdits';
import { fieldRules, isolateLtr, translateIssue, type Formatter } from '../../utils';

export const MAX_POINTS = 1000;

/** From 0 to `maximum`, with the two decimal places that the server stores. */
export function createPointsRule(maximum: number) {
  return z
    .number()
    .min(0)
    .max(maximum)
    .multipleOf(0.01, { error: () => i18n.t('grades.entry.tooManyDecimals') });
}

/** Reads a typed score, in Latin or Arabic-Indic digits. Empty text is a blank score. */
export function parseScore(text: string, maxScore: number | null) {
  const rule = fieldRules.optionalNumber(createPointsRule(maxScore ?? MAX_POINTS));
  return rule.safeParse(text, { error: translateIssue });
}

export function formatScore(score: ScoreValue, format: Formatter): string {
  if (score === null) return i18n.t('grades.blank');
  if (score === 'absent') return i18n.t('common.attendance.absent');
  if (typeof score === 'number') return format.formatNumber(score);
  return i18n.t(score ? 'homework.done' : 'homework.notDone');
}

export function formatFraction(value: number, total: number, format: Formatter): string {
  return isolateLtr(`${format.formatNumber(value)} / ${format.formatNumber(total)}`);
}

export function getShareTone(share: number) {
  if (share < 0.5) return 'danger';
  return share >= 0.9 ? 'success' : 'foreground';
}
