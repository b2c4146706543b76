import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildDashboard,
  buildDaySummary,
  buildOutOfClassStudent,
} from '../../../test/factories/dashboard';
import { buildLesson } from '../../../test/factories/timetable';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { DashboardScreen } from './DashboardScreen';
import { DayAttendanceScreen } from './DayAttendanceScreen';
import { DueSheetsScreen } from './DueSheetsScreen';
import { OutOfClassScreen } from './OutOfClassScreen';

test.each([
  [/96\.4%/, 'DayAttendance', undefined],
  ['36 absent', 'DayAttendance', { filter: 'absent' }],
  ['12 late', 'DayAttendance', { filter: 'late' }],
  ['of 105', 'DueSheets', undefined],
  ['All (1)', 'OutOfClass', undefined],
])('the figure %s opens %s', async (name, expectedRoute, expectedParams) => {
  mockApi.get(
    '/dashboard',
    buildDashboard({ out_of_class: [buildOutOfClassStudent('Badr', 'absent')] }),
  );
  const { onNavigate } = await renderScreen(<DashboardScreen />);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

test('with nothing recorded there is no percentage', async () => {
  mockApi.get(
    '/dashboard',
    buildDashboard({ days: [buildDaySummary({ attendance_percent: null })] }),
  );

  await renderScreen(<DashboardScreen />);

  expect(await screen.findByText('Not recorded yet')).toBeOnTheScreen();
});

test("a holiday does not show the last school day's figure as today's", async () => {
  const days = [buildDaySummary({ date: '2027-01-10' })];
  mockApi.get(
    '/dashboard',
    buildDashboard({ is_school_day: false, holiday_name: 'Mid-year break', days }),
  );

  await renderScreen(<DashboardScreen />);

  expect(await screen.findByText('Mid-year break')).toBeOnTheScreen();
  expect(screen.queryByText(/96\.4%/)).toBeNull();
});

test('absent and late students share one out-of-class group', async () => {
  const out_of_class = [
    buildOutOfClassStudent('Majed', 'left_school'),
    buildOutOfClassStudent('Badr', 'absent'),
    buildOutOfClassStudent('Ahmed', 'late'),
  ];
  mockApi.get('/dashboard', buildDashboard({ out_of_class }));

  await renderScreen(<OutOfClassScreen />);

  expect(await screen.findByText('Left 8:31')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'Absent or late this period' })).toHaveLength(1);
});

test('the sheet list starts with the teachers who have not submitted', async () => {
  const teacher = { id: 'staff-2', full_name: 'Saad Harbi' };
  mockApi.get('/dashboard/sheets', [
    buildLesson(1, { sheet_state: 'submitted' }),
    buildLesson(2, { teacher }),
  ]);

  await renderScreen(<DueSheetsScreen route={{ params: undefined }} />);

  expect(await screen.findByText(/Saad Harbi/)).toBeOnTheScreen();
  expect(screen.queryByText(/Khalid Otaibi/)).toBeNull();
});

test("co-teachers' lessons count as one sheet", async () => {
  mockApi.get('/dashboard/sheets', [buildLesson(1), buildLesson(1, { lesson_id: 'lesson-other' })]);

  await renderScreen(<DueSheetsScreen route={{ params: undefined }} />);

  expect(await screen.findByText('0 of 1 submitted')).toBeOnTheScreen();
});

test('the late list holds only late students', async () => {
  mockApi.get('/dashboard/attendance', {
    classes: [],
    students: [
      { ...buildOutOfClassStudent('Ahmed', 'late'), attendance: 'late', period_indexes: [1] },
      { ...buildOutOfClassStudent('Badr', 'absent'), attendance: 'absent', period_indexes: [1, 2] },
    ],
  });

  await renderScreen(<DayAttendanceScreen route={{ params: { filter: 'late' } }} />);

  expect(await screen.findByText('Ahmed')).toBeOnTheScreen();
  expect(screen.queryByText('Badr')).toBeNull();
});
