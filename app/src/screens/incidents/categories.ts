import type { TFunction } from 'i18next';

/** The catalogue, with each category's default severity. The server stores these keys. */
export const SEVERITY_BY_CATEGORY = {
  lateness: 1,
  uniform: 1,
  disruption: 1,
  sleeping: 1,
  skipping: 2,
  phone: 2,
  cheating: 2,
  insult: 2,
  fighting: 3,
  vandalism: 3,
  truancy: 3,
  bullying: 4,
  smoking: 4,
  theft: 4,
  dangerousItem: 5,
  staffAssault: 5,
} as const;

export const SEVERITIES = [1, 2, 3, 4, 5];

export function isCatalogued(category: string): category is keyof typeof SEVERITY_BY_CATEGORY {
  return Object.keys(SEVERITY_BY_CATEGORY).includes(category);
}

/** Translates a catalogue key, and returns free text as it is. */
export function formatCategory(t: TFunction, category: string): string {
  return isCatalogued(category) ? t(`incidents.categories.${category}`) : category;
}

export function getSeverityTone(severity: number) {
  if (severity >= 4) return 'danger';
  return severity === 3 ? 'warning' : 'info';
}
