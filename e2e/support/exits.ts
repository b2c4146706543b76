import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../app/src/services/api/types';
import { TODAY, type Backend } from './Backend';
import type { Phone } from './Phone';
import { getCurrentSheet, getEditableEntry } from './sheets';

/** Returns the first of today's permits in `state`, with its token if it has one. */
export async function findPermit(backend: Backend, state: Schemas['PermitState']) {
  const { items } = await backend.request<Schemas['Page_Permit_']>(
    'counsellor',
    'GET',
    '/exit-permits',
  );
  const permit = items.find((item) => item.state === state);
  if (!permit) throw new Error(`The demo school has no permit in state ${state}`);
  return backend.request<Schemas['PermitDetail']>(
    'counsellor',
    'GET',
    `/exit-permits/${permit.id}`,
  );
}

/** Issues a permit from 08:30 to the student at `index` of the `teacher` account's current lesson. */
export async function issuePermit(
  backend: Backend,
  index: number,
  fields: Partial<Schemas['PermitCreate']> = {},
) {
  const { student_id } = getEditableEntry(await getCurrentSheet(backend), index);
  const window = { date: TODAY, from_time: '08:30', until_time: '10:00' };
  const body = {
    id: randomUUID(),
    student_id,
    reason: 'موعد طبي',
    collector: 'والده',
    ...window,
    ...fields,
  };
  return backend.request<Schemas['PermitDetail']>('counsellor', 'POST', '/exit-permits', body);
}

/** Returns a PNG of the QR code on the open permit screen. */
export function photographCode(phone: Phone): Promise<Buffer> {
  return phone.page.getByRole('img', { name: phone.t('exits.codeLabel') }).screenshot();
}

export async function openStudentActions(phone: Phone, index: number): Promise<Schemas['Entry']> {
  const sheet = await getCurrentSheet(phone.backend);
  const entry = getEditableEntry(sheet, index);
  await phone.navigate('LessonSheet', { sheetId: sheet.id });
  await phone.getText(entry.full_name).click();
  return entry;
}
