import type { Schemas } from '../../app/src/services/api/types';
import { expect, test } from '../support/fixtures';
import { listReminders, tapNotification } from '../support/notifications';

test('a reminder opens its lesson sheet', async ({ phone }) => {
  await phone.launch('teacher');
  await expect.poll(() => listReminders(phone)).not.toEqual([]);
  const [reminder] = await listReminders(phone);

  await tapNotification(phone, { sheetId: reminder?.sheetId });

  await expect
    .poll(() => phone.page.evaluate(() => window.automation?.navigationRef?.getCurrentRoute()))
    .toMatchObject({ name: 'LessonSheet', params: { sheetId: reminder?.sheetId } });
});

test('a removed lesson loses its reminder and raises the unread count', async ({
  phone,
  backend,
}) => {
  await backend.request('teacher', 'POST', '/notifications/read');
  const { lessons } = await backend.request<Schemas['Timetable']>(
    'teacher',
    'GET',
    '/timetable?from=2027-01-17&to=2027-01-17',
  );
  const [lesson] = lessons;
  const listSheetIds = async () => (await listReminders(phone)).map(({ sheetId }) => sheetId);
  await phone.launch('teacher');
  await expect.poll(listSheetIds).toContain(lesson?.sheet_id);

  await backend.request('deputy', 'POST', '/timetable/slot/clear', {
    from_date: '2027-01-17',
    class_id: lesson?.school_class.id,
    weekday: 0,
    period_index: lesson?.period_index,
  });

  await expect.poll(listSheetIds).not.toContain(lesson?.sheet_id);
  await expect(
    phone.getButton(new RegExp(phone.t('notifications.unreadCount', { count: 1 }))),
  ).toBeVisible();
});
