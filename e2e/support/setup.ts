import type { Locator } from '@playwright/test';

import type { Phone } from './Phone';

export function chooseOption(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('radio', { name, exact: true }).click();
}

/** Opens the select or date field `label`, whether or not it has a value. */
export function openPicker(phone: Phone, label: string): Promise<void> {
  return phone.getButton(new RegExp(`^${label}(: |$)`)).click();
}

/** A cell of the timetable editor's grid, on Sunday (0) or Monday (1). */
export function findSlot(phone: Phone, weekday: 0 | 1, periodIndex: 1 | 3): Locator {
  const ordinal = phone.t(`common.periodOrdinals.${periodIndex}`);
  const period = phone.t('common.periodName', { index: periodIndex, ordinal });
  return phone.getButton(new RegExp(`^${phone.t(`calendarNames.weekdays.${weekday}`)}. ${period}`));
}
