import { fireEvent, screen } from '@testing-library/react-native';

import { storeQueuedEdit } from '../../../test/factories/sheetQueue';
import { createNetworkFailure, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { ApiError } from '../../services/api/ApiError';
import { getSession } from '../../store/session';
import { SignOutButton } from './SignOutButton';

test('warns when changes have not been sent', async () => {
  mockApi.put('/sheets/{sheet_id}/entries', createNetworkFailure);
  await storeQueuedEdit(new ApiError('network'));
  await renderScreen(<SignOutButton />);

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/1 change has not been sent/)).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});
