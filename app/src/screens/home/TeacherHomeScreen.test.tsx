import { fireEvent, screen } from '@testing-library/react-native';

import { buildLesson, buildTimetable } from '../../../test/factories/timetable';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { Lesson } from '../../hooks/timetable';
import { TeacherHomeScreen } from './TeacherHomeScreen';

const khalid = { id: 'staff-1', full_name: 'Khalid Otaibi' };
const saad = { id: 'staff-2', full_name: 'Saad Harbi' };

function renderHome(lessons: Lesson[]) {
  mockApi.get('/timetable', buildTimetable(lessons));
  return renderScreen(<TeacherHomeScreen />);
}

test("one tap opens the current lesson's sheet", async () => {
  const { onNavigate } = await renderHome([buildLesson(2), buildLesson(3), buildLesson(4)]);

  fireEvent.press(await screen.findByRole('button', { name: 'Open lesson sheet' }));

  expect(onNavigate).toHaveBeenCalledWith('LessonSheet', { sheetId: 'sheet-3' });
});

test("after the day's last lesson, the next day's first one leads", async () => {
  await renderHome([buildLesson(2), buildLesson(1, { date: '2027-01-12' })]);

  expect(await screen.findByText('Tomorrow, 7:00')).toBeOnTheScreen();
});

test('a lesson that the teacher is absent for does not lead', async () => {
  const cover = { id: 'cover-1', state: 'assigned', teacher: saad } as const;

  await renderHome([buildLesson(3, { cover }), buildLesson(4)]);

  expect(await screen.findByText('Next: Period 4')).toBeOnTheScreen();
});

test("each of today's lessons shows its sheet's state", async () => {
  await renderHome([buildLesson(1, { sheet_state: 'submitted' }), buildLesson(2), buildLesson(4)]);

  expect(await screen.findByRole('button', { name: /7:00/ })).toHaveTextContent(/Submitted/);
  expect(screen.getByRole('button', { name: /7:45/ })).toHaveTextContent(/Not submitted/);
  expect(screen.getByRole('button', { name: /9:35/ })).toHaveTextContent(/Upcoming/);
});

test('a cover lesson names the absent teacher', async () => {
  const cover = { id: 'cover-1', state: 'acknowledged', teacher: khalid } as const;

  await renderHome([buildLesson(1, { teacher: saad, cover })]);

  expect(await screen.findByRole('button', { name: 'Cover, Grade 8 B' })).toHaveTextContent(
    /For .Saad Harbi/,
  );
});

test('a day without lessons leads to the timetable', async () => {
  const { onNavigate } = await renderHome([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Open my timetable' }));

  expect(onNavigate).toHaveBeenCalledWith('Timetable', undefined);
});
