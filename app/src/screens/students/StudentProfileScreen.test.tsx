import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStudent, buildStudentAffairsProfile } from '../../../test/factories/students';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { StudentProfileScreen } from './StudentProfileScreen';

const studentAffairs = { profile: buildStudentAffairsProfile() };

const EMPTY_TRENDS = {
  totals: {
    present_count: 0,
    absent_count: 0,
    late_count: 0,
    excused_count: 0,
    attendance_percent: null,
  },
  weeks: [],
  recent_exceptions: [],
  unexcused_day_count: 0,
};

async function renderProfile(options?: typeof studentAffairs) {
  mockApi.get('/students/{student_id}/trends', EMPTY_TRENDS);
  const route = { params: { studentId: 'student-1' } };
  const rendered = await renderScreen(<StudentProfileScreen route={route} />, options);
  await screen.findByText('No recorded lessons');
  return rendered;
}

test('calls the guardian', async () => {
  const guardian = { phone: '0501234567', full_name: null };
  mockApi.get('/students/{student_id}', buildStudent({ guardian }));
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderProfile(studentAffairs);

  fireEvent.press(await screen.findByRole('button', { name: 'Call guardian' }));

  expect(openUrl).toHaveBeenCalledWith('tel:0501234567');
});

test('shows a teacher no guardian, photo control or actions', async () => {
  mockApi.get('/students/{student_id}', buildStudent());
  await renderProfile();

  expect(screen.queryByRole('button', { name: /guardian|photo|Edit|Withdraw/ })).toBeNull();
});

test('announces a planned withdrawal from the day after the last one', async () => {
  const [enrolment] = buildStudent().enrolments;
  const enrolments = [{ ...enrolment!, ends_on: '2027-01-16' }];
  mockApi.get('/students/{student_id}', buildStudent({ enrolments }));

  await renderProfile(studentAffairs);

  expect(await screen.findByText(/^Withdrawn from 17 Jan/)).toBeOnTheScreen();
});

test('offers settings when the camera is denied', async () => {
  mockApi.get('/students/{student_id}', buildStudent());
  const { adapters } = await renderProfile(studentAffairs);
  adapters.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  fireEvent.press(await screen.findByRole('button', { name: 'Student photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  await waitFor(() => expect(adapters.photoPicker.openSettings).toHaveBeenCalled());
});
