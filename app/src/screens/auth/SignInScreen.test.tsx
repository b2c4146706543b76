import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createNetworkFailure, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { getSession } from '../../store/session';
import { SignInScreen } from './SignInScreen';

async function submitCredentials() {
  const result = await renderScreen(<SignInScreen />, { profile: null });
  fireEvent.changeText(screen.getByLabelText('Email'), ' Khalid@School.test ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return result;
}

test("stores a teacher's tokens in secure storage", async () => {
  mockApi.post('/auth/sign-in', {
    status: 'authenticated',
    access_token: 'access-1',
    refresh_token: 'refresh-1',
  });

  const { adapters } = await submitCredentials();

  await waitFor(async () =>
    expect(await adapters.secureStorage.getItem('session')).toContain('refresh-1'),
  );
});

test.each([
  ['mfa_required', 'MfaVerify'],
  ['mfa_enrolment_required', 'MfaEnrol'],
] as const)('status %s opens %s without starting a session', async (status, expectedRoute) => {
  mockApi.post('/auth/sign-in', { status, access_token: 'mfa-token', refresh_token: null });

  const { onNavigate } = await submitCredentials();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(expectedRoute, { mfaToken: 'mfa-token' }),
  );
  expect(getSession()).toBeNull();
});

test.each([
  [401, 'invalid_credentials', /email or password is incorrect/],
  [403, 'account_disabled', /account is disabled/],
  [403, 'subscription_inactive', /subscription is inactive/],
] as const)('explains %s %s', async (status, code, expectedMessage) => {
  mockApi.post('/auth/sign-in', createErrorResponse(status, code));

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an unreachable server signs nobody in', async () => {
  mockApi.post('/auth/sign-in', createNetworkFailure);

  await submitCredentials();

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
  expect(getSession()).toBeNull();
});
