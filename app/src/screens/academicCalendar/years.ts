import { z } from 'zod';

import type { AcademicYear } from '../../hooks/calendar';
import { i18n } from '../../i18n';
import { addDays, fieldRules, getWeekStart } from '../../utils';

export const MAX_TERM_COUNT = 4;

export const endsBeforeStartIssue = {
  path: ['ends_on'],
  error: () => i18n.t('academicCalendar.endsBeforeStart'),
};

export function hasOrderedDates(range: { starts_on: string | null; ends_on: string | null }) {
  return !range.starts_on || !range.ends_on || range.starts_on <= range.ends_on;
}

const termSchema = z
  .object({
    id: z.string(),
    name: fieldRules.name,
    starts_on: fieldRules.selection,
    ends_on: fieldRules.selection,
  })
  .refine(hasOrderedDates, endsBeforeStartIssue);

/** A year runs from its first term's first day to its last term's last day. */
export const yearSchema = z
  .object({ name: fieldRules.name, terms: z.array(termSchema) })
  .superRefine(({ terms }, context) => {
    terms.forEach((term, index) => {
      if (term.starts_on > (terms[index - 1]?.ends_on ?? '')) return;
      const message = i18n.t('academicCalendar.startsBeforePreviousTerm');
      context.addIssue({ code: 'custom', path: ['terms', index, 'starts_on'], message });
    });
  })
  .transform(({ name, terms }) => ({
    name,
    terms,
    starts_on: terms[0]?.starts_on ?? '',
    ends_on: terms.at(-1)?.ends_on ?? '',
  }));

/** Two terms from late August to late June: of the year under way, or the one after `latestYear`. */
export function suggestTermDates(today: string, latestYear?: AcademicYear) {
  const currentStartYear = Number(today.slice(0, 4)) - (today.slice(5) < '07-01' ? 1 : 0);
  const startYear = Math.max(currentStartYear, Number(latestYear?.ends_on.slice(0, 4) ?? 0));
  const secondTermStart = getWeekStart(`${startYear + 1}-01-20`);
  return [
    { starts_on: getWeekStart(`${startYear}-08-29`), ends_on: addDays(secondTermStart, -1) },
    { starts_on: secondTermStart, ends_on: addDays(getWeekStart(`${startYear + 1}-06-24`), 4) },
  ] as const;
}
