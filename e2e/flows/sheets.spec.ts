import type { Schemas } from '../../app/src/services/api/types';
import type { Backend } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { getCurrentSheet, getEditableEntry, getMarkButton } from '../support/sheets';

async function launchTeacherHome(phone: Phone): Promise<void> {
  await phone.launch('teacher');
  await phone.waitForIdle();
}

const openCurrentSheet = (phone: Phone) => phone.getButton(phone.t('home.openSheet')).click();

async function markLateAsDeputy(
  backend: Backend,
  sheetId: string,
  { student_id }: Schemas['Entry'],
) {
  const profile = await backend.request<Schemas['Profile']>('studentAffairsDeputy', 'GET', '/me');
  await backend.request('studentAffairsDeputy', 'PUT', `/sheets/${sheetId}/entries`, {
    edits: [{ student_id, attendance: 'late', edited_at: profile.server_time }],
  });
}

async function getAttendance(backend: Backend, entry: Schemas['Entry']) {
  const { entries } = await getCurrentSheet(backend);
  return entries.find(({ student_id }) => student_id === entry.student_id)?.attendance;
}

test("acceptance 04: a deputy's entry is badged and read-only for the teacher", async ({
  phone,
  secondPhone: deputyPhone,
  backend,
}) => {
  const sheet = await getCurrentSheet(backend);
  const entry = getEditableEntry(sheet, 0);
  await deputyPhone.launch('studentAffairsDeputy');
  await deputyPhone.navigate('LessonSheet', { sheetId: sheet.id });
  await getMarkButton(deputyPhone, entry, 'late').click();
  await expect.poll(() => getAttendance(backend, entry)).toBe('late');

  await launchTeacherHome(phone);
  await openCurrentSheet(phone);

  await expect(phone.getText(entry.full_name).locator('..')).toContainText('سجّله الوكيل');
  await expect(getMarkButton(phone, entry, 'late')).toBeChecked();
  await expect(getMarkButton(phone, entry, 'present')).toBeDisabled();
});

test('acceptance 12: marks made offline sync and update the dashboard', async ({
  phone,
  secondPhone: principalPhone,
  backend,
}) => {
  const entry = getEditableEntry(await getCurrentSheet(backend), 0);
  const dashboard = await backend.request<Schemas['Dashboard']>('principal', 'GET', '/dashboard');
  const submittedCount = dashboard.days.at(-1)?.submitted_count ?? 0;
  await principalPhone.launch('principal');
  const sheetsTile = principalPhone.page
    .getByRole('button')
    .filter({ has: principalPhone.getText(phone.t('dashboard.sheets')) });
  await expect(sheetsTile.getByText(String(submittedCount), { exact: true })).toBeVisible();
  await launchTeacherHome(phone);

  await phone.setOffline(true);
  await openCurrentSheet(phone);
  await getMarkButton(phone, entry, 'absent').click();
  await phone.getButton(phone.t('sheets.submit')).click();
  expect(await getAttendance(backend, entry)).toBe('present');
  await phone.setOffline(false);

  await expect(sheetsTile.getByText(String(submittedCount + 1), { exact: true })).toBeVisible();
  expect(await getAttendance(backend, entry)).toBe('absent');
});

test('a launch without the server shows the cached sheet and the queued mark', async ({
  phone,
  backend,
}) => {
  const entry = getEditableEntry(await getCurrentSheet(backend), 1);
  await launchTeacherHome(phone);
  const readCache = () => phone.page.evaluate(() => localStorage.getItem('query-cache') ?? '');
  await expect.poll(async () => (await readCache()).includes(entry.student_id)).toBe(true);
  await phone.page.route(`${backend.url}/**`, (route) => route.abort());
  await openCurrentSheet(phone);
  await getMarkButton(phone, entry, 'excused').click();

  await phone.page.reload();
  await openCurrentSheet(phone);

  await expect(getMarkButton(phone, entry, 'excused')).toBeChecked();
});

test('a conflict with administration drops only that mark', async ({ phone, backend }) => {
  const sheet = await getCurrentSheet(backend);
  const [lateEntry, absentEntry] = [getEditableEntry(sheet, 1), getEditableEntry(sheet, 2)];
  await launchTeacherHome(phone);
  await phone.setOffline(true);
  await openCurrentSheet(phone);
  await getMarkButton(phone, lateEntry, 'absent').click();
  await getMarkButton(phone, absentEntry, 'absent').click();
  await markLateAsDeputy(backend, sheet.id, lateEntry);

  await phone.setOffline(false);

  await expect(phone.getText(phone.t('sheets.unsent.failedCount', { count: 1 }))).toBeVisible();
  await expect(getMarkButton(phone, lateEntry, 'late')).toBeChecked();
  await expect.poll(() => getAttendance(backend, absentEntry)).toBe('absent');
});
