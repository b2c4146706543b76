import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildWeek, principal } from '../../../test/factories/setup';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { TimetableSlotScreen, type TimetableSlotParams } from './TimetableSlotScreen';

const change = { added_count: 1, removed_count: 0, is_deferred: false };
const JOINT_LABEL = 'Joint lesson for several classes';

async function renderSlot(period_index: number, owner: Partial<TimetableSlotParams>) {
  mockApi.get('/timetable/week', buildWeek());
  const params = { fromDate: '2027-01-11', time: { weekday: 0, period_index }, ...owner };
  await renderScreen(<TimetableSlotScreen route={{ params }} />, { profile: principal });
  await screen.findByLabelText('Subject');
}

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test("a subject fills in the class's usual teacher and room", async () => {
  const requests = mockApi.put('/timetable/slot', change);
  await renderSlot(2, { classId: '7a' });

  fireEvent.press(screen.getByRole('radio', { name: 'Maths' }));
  pressSave();

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({ teacher_ids: ['khalid'], room: '12' });
});

test('the teacher list says who is busy', async () => {
  await renderSlot(2, { classId: '7a' });

  fireEvent.press(screen.getByRole('button', { name: 'Teacher' }));

  expect(await screen.findByText(/^Busy with Grade 8 B/)).toBeOnTheScreen();
});

test('a busy teacher can be confirmed as a joint lesson', async () => {
  const requests = mockApi.put('/timetable/slot', change);
  await renderSlot(1, { classId: '7a' });
  fireEvent.press(screen.getByRole('button', { name: /^Teacher: / }));
  fireEvent.press(await screen.findByRole('checkbox', { name: /Saad Harbi/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Done/ }));

  fireEvent(await screen.findByLabelText(JOINT_LABEL), 'valueChange', true);
  pressSave();

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({ teacher_ids: ['khalid', 'saad'], is_joint: true });
});

test("a teacher's new lesson warns that the class is occupied", async () => {
  await renderSlot(2, { teacherId: 'khalid' });

  fireEvent.press(screen.getByRole('button', { name: 'Class' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Grade 8 B' }));

  expect(await screen.findByText(/^This class has Science with/)).toBeOnTheScreen();
});

test('a clash that only the server knows of can be confirmed', async () => {
  mockApi.put('/timetable/slot', createErrorResponse(409, 'teacher_clash'));
  await renderSlot(1, { classId: '7a' });

  pressSave();

  expect(await screen.findByLabelText(JOINT_LABEL)).toBeOnTheScreen();
});
