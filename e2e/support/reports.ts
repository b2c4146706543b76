import type { Schemas } from '../../app/src/services/api/types';
import { TODAY } from './Backend';
import type { Phone } from './Phone';

/** Returns the first student who is absent, late or excused today. */
export async function findMarkedStudent({ backend }: Phone) {
  const path = `/reports/absence?date=${TODAY}`;
  const { students } = await backend.request<Schemas['AbsenceReport']>('principal', 'GET', path);
  return students[0]!;
}

export async function openStudentRecord(phone: Phone): Promise<void> {
  const { student_id } = await findMarkedStudent(phone);
  await phone.navigate('StudentRecord', { studentId: student_id });
}

/** Opens the demo teacher's log, as a leader. */
export async function openStrategyReport(phone: Phone): Promise<void> {
  await phone.navigate('StrategyReport');
  await phone.getButton(phone.t('common.labels.teacher')).click();
  await phone.page.getByRole('searchbox').fill('خالد العتيبي');
  await phone.page.getByRole('radio', { name: 'خالد العتيبي' }).first().click();
}
