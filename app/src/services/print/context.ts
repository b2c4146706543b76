import { i18n, type Language } from '../../i18n';
import type { SchoolClock } from '../../utils/clock';
import { createDateFormatter } from '../../utils/dateFormatter';
import { getDateInZone } from '../../utils/dates';
import { createLabelFormatter } from '../../utils/labelFormatter';

export type PrintContext = ReturnType<typeof createPrintContext>;

/** What a document needs besides its own data. */
export function createPrintContext(language: Language, schoolName: string, clock: SchoolClock) {
  return {
    language,
    schoolName,
    today: getDateInZone(clock.getNow(), clock.timeZone),
    t: i18n.getFixedT(language),
    format: { ...createDateFormatter(language, clock), ...createLabelFormatter(language) },
  };
}
