import type { Schemas } from '../../app/src/services/api/types';
import type { Phone } from './Phone';

export async function findFirstVisit({ backend }: Phone, state: Schemas['VisitState']) {
  const path = `/visits?state=${state}`;
  const page = await backend.request<Schemas['Page_VisitSummary_']>('principal', 'GET', path);
  return page.items[0]!;
}

export async function openFirstVisit(phone: Phone, state: Schemas['VisitState']): Promise<void> {
  const visit = await findFirstVisit(phone, state);
  await phone.navigate('VisitDetail', { visitId: visit.id });
}

export function chooseRadio(phone: Phone, name: string | RegExp): Promise<void> {
  return phone.page.getByRole('radio', { name, exact: true }).first().click();
}
