import { useMemo } from 'react';

import { useLanguage, type Language } from '../i18n';
import { useSchoolClock, type SchoolClock } from './clock';
import { createDateFormatter } from './dateFormatter';
import { createLabelFormatter } from './labelFormatter';

export type Formatter = ReturnType<typeof createFormatter>;

/** For code outside React, such as reminders and printed pages. Components call `useFormat`. */
export function createFormatter(language: Language, clock: SchoolClock) {
  return { ...createDateFormatter(language, clock), ...createLabelFormatter(language) };
}

export function useFormat(): Formatter {
  const language = useLanguage();
  const clock = useSchoolClock();
  return useMemo(() => createFormatter(language, clock), [language, clock]);
}
