import type { Locator } from '@playwright/test';

import type { Schemas } from '../../app/src/services/api/types';
import { TODAY, type Backend } from './Backend';
import type { Phone } from './Phone';

const CURRENT_PERIOD_INDEX = 3;

/** Returns the sheet of the lesson that the `teacher` account is teaching now. */
export async function getCurrentSheet(backend: Backend): Promise<Schemas['Sheet']> {
  const sheets = await backend.request<Schemas['Sheet'][]>(
    'teacher',
    'GET',
    `/sheets?from=${TODAY}&to=${TODAY}`,
  );
  const sheet = sheets.find(({ period_index }) => period_index === CURRENT_PERIOD_INDEX);
  if (!sheet) throw new Error(`The demo teacher has no lesson in period ${CURRENT_PERIOD_INDEX}`);
  return sheet;
}

/** Returns the entry at `index` among those that administration has not recorded. */
export function getEditableEntry(sheet: Schemas['Sheet'], index: number): Schemas['Entry'] {
  const entry = sheet.entries.filter(({ admin }) => !admin)[index];
  if (!entry) throw new Error(`The sheet ${sheet.id} has no editable entry at index ${index}`);
  return entry;
}

export function getMarkButton(
  phone: Phone,
  entry: Schemas['Entry'],
  attendance: Schemas['Attendance'],
): Locator {
  const mark = phone.t(`common.attendance.${attendance}`);
  const name = phone.t('sheets.markLabel', { studentName: entry.full_name, mark });
  return phone.page.getByRole('radio', { name, exact: true });
}
