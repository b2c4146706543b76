import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { SignInScreen } from '../auth/SignInScreen';
import { ActivateAccountScreen } from './ActivateAccountScreen';

const ACTIVATION = { email: 'saad@school.test', code: 'K7QD-7MW4-9XRT' };

async function submitPasswords(repeatedPassword = 'a long password') {
  const rendered = await renderScreen(<ActivateAccountScreen route={{ params: ACTIVATION }} />, {
    profile: null,
  });
  fireEvent.changeText(screen.getByLabelText('New password'), 'a long password');
  fireEvent.changeText(screen.getByLabelText('Repeat the new password'), repeatedPassword);
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
  return rendered;
}

test('different passwords are refused', async () => {
  await submitPasswords('another password');

  expect(await screen.findByText('The two passwords differ')).toBeOnTheScreen();
});

test('a refused code is explained', async () => {
  mockApi.post('/auth/activate', createErrorResponse(422, 'invalid_account_code'));

  await submitPasswords();

  expect(await screen.findByText(/The code is wrong or has expired/)).toBeOnTheScreen();
});

test('a failed sign-in after activation returns to the sign-in screen', async () => {
  mockApi.post('/auth/activate', undefined);
  mockApi.post('/auth/sign-in', createErrorResponse(503, 'service_unavailable'));

  const { isClosed } = await submitPasswords();

  await waitFor(() => expect(isClosed()).toBe(true));
});

test('an activation link opens the screen with its values', async () => {
  const { adapters, onNavigate } = await renderScreen(<SignInScreen />, { profile: null });

  act(() =>
    adapters.links.openUrl('dawam://activate?email=saad%40school.test&code=K7QD-7MW4-9XRT'),
  );

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ActivateAccount', ACTIVATION));
});
