import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCase, buildCounsellorProfile } from '../../../test/factories/counselling';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { AddNoteScreen } from './AddNoteScreen';

async function renderForm(follow_up_on: string | null) {
  mockApi.get('/counselling-cases/{case_id}', buildCase({ follow_up_on }));
  const requests = mockApi.post('/counselling-cases/{case_id}/notes', undefined);
  const route = { params: { caseId: 'case-1' } };
  await renderScreen(<AddNoteScreen route={route} />, { profile: buildCounsellorProfile() });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Met the student');
  return requests;
}

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test.each([
  ['2027-01-10', null],
  ['2027-01-11', null],
  ['2027-01-12', '2027-01-12'],
])('a note turns the follow-up date %s into %s', async (followUpOn, expected) => {
  const requests = await renderForm(followUpOn);

  pressSave();

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ follow_up_on: expected }));
});

test('a shortcut sets the next follow-up', async () => {
  const requests = await renderForm(null);

  fireEvent.press(screen.getByRole('radio', { name: 'In 2 weeks' }));
  pressSave();

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ follow_up_on: '2027-01-25' }));
});
