import { fireEvent, screen } from '@testing-library/react-native';

import { buildCover } from '../../../test/factories/covers';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { Cover } from '../../hooks/covers';
import { CoverInboxScreen } from './CoverInboxScreen';

function mockInbox(...covers: Cover[]) {
  mockApi.get('/covers/inbox', { weekly_limit: 4, week_count: 1, term_count: 3, covers });
}

const renderInbox = (coverId?: string) =>
  renderScreen(<CoverInboxScreen route={{ params: { coverId } }} />);

test('one tap acknowledges a cover', async () => {
  mockInbox(buildCover(5, { state: 'assigned' }));
  mockApi.post('/covers/{cover_id}/acknowledge', () => {
    mockInbox(buildCover(5, { state: 'acknowledged' }));
    return undefined;
  });
  await renderInbox();

  fireEvent.press(await screen.findByRole('button', { name: 'Acknowledge' }));

  expect(await screen.findByText('Acknowledged')).toBeVisible();
});

test('acknowledging a withdrawn cover says so', async () => {
  mockInbox(buildCover(5, { state: 'assigned' }));
  mockApi.post('/covers/{cover_id}/acknowledge', createErrorResponse(404, 'cover_withdrawn'));
  await renderInbox();

  fireEvent.press(await screen.findByRole('button', { name: 'Acknowledge' }));

  expect(await screen.findByText(/cancelled or given to a colleague/)).toBeVisible();
});

test("a cover opens its lesson's sheet", async () => {
  mockInbox(buildCover(5, { state: 'acknowledged' }));
  const { onNavigate } = await renderInbox();

  fireEvent.press(await screen.findByRole('button', { name: 'Lesson sheet' }));

  expect(onNavigate).toHaveBeenCalledWith('LessonSheet', { sheetId: 'sheet-5' });
});

test("a tapped notification's cover comes first", async () => {
  mockInbox(buildCover(4, { state: 'assigned' }), buildCover(6, { state: 'assigned' }));

  await renderInbox('cover-6');

  expect((await screen.findAllByText(/^Period \d/))[0]).toHaveTextContent('Period 6, Grade 8 B');
});
