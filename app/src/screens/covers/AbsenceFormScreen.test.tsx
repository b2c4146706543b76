import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { AbsenceFormScreen } from './AbsenceFormScreen';

async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function renderForm() {
  mockApi.get('/colleagues', {
    items: [{ id: 'saad', full_name: 'Saad Harbi', role: 'teacher' }],
    next_offset: null,
  });
  const requests = mockApi.post('/teacher-absences', undefined);
  const params = { date: '2027-01-11', periodCount: 7 };
  return { requests, ...(await renderScreen(<AbsenceFormScreen route={{ params }} />)) };
}

test('an absence needs a teacher', async () => {
  await renderForm();

  await press('button', 'Save and propose covers');

  expect(await screen.findByText('Choose at least one teacher')).toBeVisible();
});

test('a partial absence sends its period range', async () => {
  const { requests, isClosed } = await renderForm();
  await press('button', 'Absent teachers');
  await press('checkbox', 'Saad Harbi');
  await press('button', 'Done (1)');
  await press('radio', 'Some periods');
  await press('button', /^From period/);
  await press('radio', '4th');

  await press('button', 'Save and propose covers');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(requests[0]?.body).toEqual({
    staff_ids: ['saad'],
    starts_on: '2027-01-11',
    ends_on: '2027-01-11',
    first_period_index: 4,
    last_period_index: 7,
  });
});
