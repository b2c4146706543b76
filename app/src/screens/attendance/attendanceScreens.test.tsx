import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStudent, buildStudentAffairsProfile } from '../../../test/factories/students';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { AddExcuseScreen } from './ExcuseFormScreens';
import { LateArrivalsScreen } from './LateArrivalsScreen';

const student = buildStudent();
const options = { profile: buildStudentAffairsProfile() };
const arrival = {
  id: 'arrival-1',
  student,
  arrived_at: '2027-01-11T05:40:00Z',
  period_index: 3,
  recent_count: 1,
};

async function searchLateStudent(arrivals: (typeof arrival)[] = []) {
  mockApi.get('/students', { items: [student], next_offset: null });
  mockApi.get('/late-arrivals', { items: arrivals, next_offset: null });
  await renderScreen(<LateArrivalsScreen />, options);
  fireEvent.changeText(screen.getByPlaceholderText('Search by name or number'), 'ahm');
}

const findRecordButton = () => screen.findByRole('button', { name: 'Record Ahmed Ali as late' });

test('one tap records an arrival and clears the search for the next', async () => {
  mockApi.post('/late-arrivals', arrival);
  await searchLateStudent();

  fireEvent.press(await findRecordButton());

  expect(screen.queryByDisplayValue('ahm')).toBeNull();
  expect(await screen.findByText('Ahmed Ali is marked late in Period 3')).toBeOnTheScreen();
});

test('a refused arrival names the student', async () => {
  mockApi.post('/late-arrivals', createErrorResponse(422, 'no_lesson_remaining'));
  await searchLateStudent();

  fireEvent.press(await findRecordButton());

  expect(await screen.findByText(/^Ahmed Ali was not recorded/)).toBeOnTheScreen();
});

test('a student who is already late shows as recorded', async () => {
  await searchLateStudent([arrival]);

  expect(await screen.findByText('Recorded')).toBeOnTheScreen();
});

test('an excuse is sent for the picked students', async () => {
  const classmate = buildStudent({ id: 'student-2', full_name: 'Badr Fahd' });
  mockApi.get('/students', { items: [student, classmate], next_offset: null });
  const requests = mockApi.post('/excuses', undefined);
  await renderScreen(<AddExcuseScreen route={{ params: { student } }} />, options);
  fireEvent.press(screen.getByRole('button', { name: 'Students: Ahmed Ali' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: /Badr Fahd/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Done (2)' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Sick leave' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      student_ids: ['student-1', 'student-2'],
      reason: 'Sick leave',
    }),
  );
});
