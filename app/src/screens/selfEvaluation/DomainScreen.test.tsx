import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSelfEvaluation, planReader, planWriter } from '../../../test/factories/plan';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { DomainScreen } from './DomainScreen';

const RATING_PATH = '/self-evaluations/{year_id}/criteria/{criterion_id}';

async function renderDomain(profile = planWriter) {
  mockApi.get('/self-evaluations', buildSelfEvaluation());
  await renderScreen(<DomainScreen route={{ params: { domainId: 'domain-1' } }} />, { profile });
  await screen.findByText('The plan is tracked');
}

test('one tap sends the rating and not the evidence', async () => {
  const requests = mockApi.patch(RATING_PATH, undefined);
  await renderDomain();

  fireEvent.press(screen.getByRole('radio', { name: /Excelling/ }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ rating: 4 }));
});

test('a refused rating returns to the stored one', async () => {
  mockApi.patch(RATING_PATH, () => createErrorResponse(403, 'forbidden'));
  await renderDomain();

  fireEvent.press(screen.getByRole('radio', { name: /Excelling/ }));

  await screen.findByText('You are not permitted to do this.');
  await waitFor(() => expect(screen.getByRole('radio', { name: /Starting/ })).toBeChecked());
});

test('a reader gets no rating control', async () => {
  await renderDomain(planReader);

  expect(screen.queryByRole('radio')).toBeNull();
});

test('a fall from the previous year is shown with its sign', async () => {
  await renderDomain();

  expect(screen.getByText(/-1\.00.? on the previous year/)).toBeVisible();
});

test('an item without English wording keeps its title in English', async () => {
  await renderDomain();

  expect(screen.getByText(/التخطيط/)).toBeVisible();
});
