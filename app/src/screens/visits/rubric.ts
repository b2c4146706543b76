import type { RubricItem, Visit } from '../../hooks/visits';

export const NOTE_FIELDS = ['strengths', 'recommendations'] as const;

export function countRatedItems(items: RubricItem[], ratings: Visit['ratings']): number {
  return items.filter(({ id }) => id in ratings).length;
}
