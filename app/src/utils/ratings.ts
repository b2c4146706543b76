// The four-level scale that classroom visits and self-evaluation share.
export const RATING_LEVELS = [1, 2, 3, 4] as const;
export const MAX_RATING = 4;
export const RATING_TONES = { 1: 'danger', 2: 'warning', 3: 'info', 4: 'success' } as const;

/** Returns the level nearest to `average`. */
export function getRatingLevel(average: number) {
  return RATING_LEVELS.find((level) => average < level + 0.5) ?? MAX_RATING;
}

/** Returns the title of a rubric or framework item, in English only if it has a translation. */
export function getItemTitle(
  { title, english_title }: { title: string; english_title?: string | null },
  language: string,
): string {
  return (language === 'en' && english_title) || title;
}
