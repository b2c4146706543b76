import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { ExitPermitFormScreen } from './ExitPermitFormScreen';

const student = { id: 'student-1', full_name: 'Majed Ghamdi', school_class: null };

async function renderFormWithReason() {
  const requests = mockApi.post('/exit-permits', createErrorResponse(409, 'permit_overlap'));
  await renderScreen(<ExitPermitFormScreen route={{ params: { student } }} />);
  fireEvent.press(await screen.findByRole('radio', { name: 'Feeling unwell' }));
  return requests;
}

const submitForm = () => fireEvent.press(screen.getByRole('button', { name: 'Send the request' }));

test('a request without a collecting adult is not sent', async () => {
  const requests = await renderFormWithReason();

  submitForm();

  await screen.findByText('Check the fields marked in red');
  expect(requests).toHaveLength(0);
});

test('"Leaves alone" is sent as no collector', async () => {
  const requests = await renderFormWithReason();

  fireEvent.press(screen.getByRole('radio', { name: 'Leaves alone' }));
  submitForm();

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ collector: null }));
});
