import type { RubricItem, Visit } from '../../hooks/visits';

export const RATING_LEVELS = [1, 2, 3, 4] as const;
export const MAX_RATING = 4;
export const RATING_TONES = { 1: 'danger', 2: 'warning', 3: 'info', 4: 'success' } as const;
export const NOTE_FIELDS = ['strengths', 'recommendations'] as const;

/** Returns the level nearest to `average`. */
export function getRatingLevel(average: number) {
  return RATING_LEVELS.find((level) => average < level + 0.5) ?? MAX_RATING;
}

export function getRubricTitle({ title, english_title }: RubricItem, language: string): string {
  return (language === 'en' && english_title) || title;
}

export function countRatedItems(items: RubricItem[], ratings: Visit['ratings']): number {
  return items.filter(({ id }) => id in ratings).length;
}
