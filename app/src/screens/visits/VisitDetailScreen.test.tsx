import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildVisit } from '../../../test/factories/visits';
import { createErrorResponse, mockApi, type RecordedRequest } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { Visit } from '../../hooks/visits';
import { useVisitDraftStore } from '../../store/visitDrafts';
import { VisitDetailScreen } from './VisitDetailScreen';

const PATH = '/visits/{visit_id}';
const AUTOSAVE_TIMEOUT = { timeout: 5000 };

const echoEdits = ({ body }: RecordedRequest) => buildVisit(body as Partial<Visit>);

async function renderVisit(visit = buildVisit()) {
  mockApi.get(PATH, visit);
  await renderScreen(<VisitDetailScreen route={{ params: { visitId: visit.id } }} />);
  await screen.findByText('Saad Harbi');
}

function typeStrengths(text: string) {
  fireEvent.changeText(screen.getByLabelText('Strengths'), text);
}

async function typeAndFailToSave(text: string) {
  mockApi.patch(PATH, createErrorResponse(500, 'internal_error'));
  await renderVisit();
  typeStrengths(text);
  await screen.findByText(/Your edits were not sent/, {}, AUTOSAVE_TIMEOUT);
}

beforeEach(() => useVisitDraftStore.setState({}, true));

test('a rating and a note are saved without a button', async () => {
  const requests = mockApi.patch(PATH, echoEdits);
  await renderVisit();

  fireEvent.press(screen.getAllByRole('radio', { name: '4' })[0]!);
  typeStrengths('Clear goals');

  await screen.findByText('Saved', {}, AUTOSAVE_TIMEOUT);
  expect(requests.at(-1)?.body).toEqual({ ratings: { opening: 4 }, strengths: 'Clear goals' });
});

test('text typed during a save is kept and sent next', async () => {
  let finishSave = () => {};
  const firstSave = new Promise<void>((resolve) => (finishSave = resolve));
  const requests = mockApi.patch(PATH, (request) => firstSave.then(() => echoEdits(request)));
  await renderVisit();
  typeStrengths('Clear');
  await waitFor(() => expect(requests).toHaveLength(1), AUTOSAVE_TIMEOUT);

  typeStrengths('Clear goals');
  finishSave();

  await screen.findByText('Saved', {}, AUTOSAVE_TIMEOUT);
  expect(requests[1]?.body).toMatchObject({ strengths: 'Clear goals' });
  expect(screen.getByDisplayValue('Clear goals')).toBeVisible();
});

test('a failed save is shown, and a retry sends the text', async () => {
  await typeAndFailToSave('Clear goals');
  const requests = mockApi.patch(PATH, echoEdits);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await screen.findByText('Saved');
  expect(requests[0]?.body).toMatchObject({ strengths: 'Clear goals' });
});

test('unsent text stays readable after another phone completes the visit', async () => {
  await typeAndFailToSave('Clear goals');
  mockApi.patch(PATH, createErrorResponse(409, 'visit_already_completed'));
  mockApi.get(PATH, buildVisit({ state: 'done' }));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/before your last edits arrived/)).toBeVisible();
  expect(screen.getByText('Clear goals')).toBeVisible();
});

test('completion with an unrated item says what is missing', async () => {
  await renderVisit(buildVisit({ ratings: { opening: 3 } }));

  fireEvent.press(screen.getByRole('button', { name: 'Complete visit' }));

  expect(await screen.findByText(/^Rate every item or mark it/)).toBeOnTheScreen();
});

test('an item without an English title shows its Arabic one', async () => {
  await renderVisit();

  expect(screen.getByText('Opening')).toBeVisible();
  expect(screen.getByText('الغلق')).toBeVisible();
});
