import { fireEvent, screen } from '@testing-library/react-native';

import { storeQueuedEdit } from '../../../test/factories/sheetQueue';
import { buildSheet } from '../../../test/factories/sheets';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { ApiError } from '../../services/api/ApiError';
import { UnsentChangesScreen } from './UnsentChangesScreen';

beforeEach(async () => {
  mockApi.get('/sheets/{sheet_id}/entries', buildSheet());
  await storeQueuedEdit(new ApiError('edit_window_closed', 422));
  await renderScreen(<UnsentChangesScreen />);
  await screen.findByText('Ahmed: Absent');
});

test('shows why an edit was refused', () => {
  expect(screen.getByText(/time for changing this sheet has ended/)).toBeOnTheScreen();
});

test('sends a refused edit again', async () => {
  const requests = mockApi.put('/sheets/{sheet_id}/entries', buildSheet());

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await screen.findByText('Everything has been sent');
  expect(requests).toHaveLength(1);
});

test('dismisses a refused edit', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.getByText('Everything has been sent')).toBeOnTheScreen();
});
