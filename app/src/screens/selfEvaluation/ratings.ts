import type { FrameworkNode } from '../../hooks/selfEvaluation';
import { BLANK_TEXT } from '../../utils';

export const MAX_RATING = 4;
export const RATINGS = [1, 2, 3, 4] as const;
export const RATING_TONES = { 1: 'danger', 2: 'warning', 3: 'info', 4: 'success' } as const;

/** Returns the rating nearest to `average`. */
export function roundRating(average: number) {
  return Math.round(average) as (typeof RATINGS)[number];
}

export function formatAverage(average: number | null): string {
  return average === null ? BLANK_TEXT : average.toFixed(2);
}

export function getNodeTitle({ title, english_title }: FrameworkNode, language: string): string {
  return (language === 'en' && english_title) || title;
}
