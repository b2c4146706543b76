import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profile';
import { buildLesson, buildTimetable } from '../../../test/factories/timetable';
import { createNetworkFailure, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { TimetableScreen } from './TimetableScreen';

const gradeEight = { id: 'class-1', grade: 8, section: 'ب', student_count: 29 };
const gradeNine = { id: 'class-2', grade: 9, section: 'أ', student_count: 30 };

test('a lesson opens its sheet', async () => {
  mockApi.get('/timetable', buildTimetable([buildLesson(2)]));
  const { onNavigate } = await renderScreen(<TimetableScreen />);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Monday, Period 2, Maths, Grade 8 B, Room 12' }),
  );

  expect(onNavigate).toHaveBeenCalledWith('LessonSheet', { sheetId: 'sheet-2' });
});

test('a joint lesson asks which class to open', async () => {
  const otherClassLesson = buildLesson(2, { school_class: gradeNine, sheet_id: 'sheet-9a' });
  mockApi.get('/timetable', buildTimetable([buildLesson(2), otherClassLesson]));
  const { onNavigate } = await renderScreen(<TimetableScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /Period 2/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Maths, Grade 9 A' }));

  expect(onNavigate).toHaveBeenCalledWith('LessonSheet', { sheetId: 'sheet-9a' });
});

test('the next week opens from the cache when the server is unreachable', async () => {
  mockApi.get(
    '/timetable',
    buildTimetable([buildLesson(2), buildLesson(1, { date: '2027-01-17' })]),
  );
  await renderScreen(<TimetableScreen />);
  await screen.findByRole('button', { name: /Monday, Period 2/ });
  mockApi.get('/timetable', createNetworkFailure);

  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));

  expect(await screen.findByText('You are offline. Showing saved data.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Sunday, Period 1/ })).toBeOnTheScreen();
});

test('a teacher is not offered other timetables', async () => {
  mockApi.get('/timetable', buildTimetable([]));

  await renderScreen(<TimetableScreen />);

  await screen.findByText('No lessons this week');
  expect(screen.queryByRole('radio')).toBeNull();
});

test("a leader can choose any class's timetable", async () => {
  const requests = mockApi.get('/timetable', buildTimetable([]));
  mockApi.get('/classes', { items: [gradeEight, gradeNine], next_offset: null });
  await renderScreen(<TimetableScreen />, {
    profile: buildProfile({ role: 'principal', permissions: ['read_timetable'] }),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Class: Grade 8 B' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Grade 9 A' }));

  await waitFor(() => expect(requests.at(-1)?.query.class_id).toBe('class-2'));
});
