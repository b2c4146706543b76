import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { MfaVerifyScreen } from './MfaVerifyScreen';

const WRONG_CODE_RESPONSE = createErrorResponse(422, 'invalid_mfa_code');

function submitCode(label: string, code: string) {
  fireEvent.changeText(screen.getByLabelText(label), code);
  fireEvent.press(screen.getByRole('button', { name: 'Verify' }));
}

beforeEach(async () => {
  await renderScreen(<MfaVerifyScreen route={{ params: { mfaToken: 'mfa-token' } }} />, {
    profile: null,
  });
});

test('sends Arabic-Indic digits as a 6-digit code, with the MFA token', async () => {
  const requests = mockApi.post('/auth/mfa/verify', WRONG_CODE_RESPONSE);

  submitCode('Verification code', '١٢٣ ٤٥٦');

  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { code: '123456' }, accessToken: 'mfa-token' }]),
  );
});

test('shows a refused code beside the field', async () => {
  mockApi.post('/auth/mfa/verify', WRONG_CODE_RESPONSE);

  submitCode('Verification code', '123456');

  expect(await screen.findByText(/code is wrong or was already used/)).toBeOnTheScreen();
});

test('accepts a recovery code instead', async () => {
  const requests = mockApi.post('/auth/mfa/verify', WRONG_CODE_RESPONSE);
  fireEvent.press(screen.getByRole('button', { name: 'Use a recovery code' }));

  submitCode('Recovery code', 'K2QD-7MW2-2XRT');

  await waitFor(() => expect(requests).toMatchObject([{ body: { code: 'K2QD7MW22XRT' } }]));
});
