import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAssessment,
  buildCourse,
  buildGradebook,
  buildHomework,
} from '../../../test/factories/grades';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { useScoreEditStore } from '../../store/scoreEdits';
import { GradebookScreen } from './GradebookScreen';
import * as scoreCellModule from './ScoreCell';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function renderGradebook(quiz = buildAssessment(), course = buildCourse()) {
  mockApi.get('/courses', [course]);
  mockApi.get('/assessments', buildGradebook(quiz, buildHomework()));
  await renderScreen(<GradebookScreen />);
  await screen.findByText('Ahmed');
}

function enterFirstScore(text: string) {
  fireEvent.press(screen.getByLabelText('Ahmed, Quiz: Not entered'));
  fireEvent.changeText(screen.getByLabelText('Score'), text);
  pressButton('Next');
}

const waitForSaves = () => waitFor(() => expect(useScoreEditStore.getState().edits).toEqual([]));

beforeEach(() => useScoreEditStore.setState({ edits: [] }));
afterEach(() => jest.restoreAllMocks());

test.each(['7.5', '٧٫٥'])(
  'entering %s saves 7.5 and advances to the next student',
  async (text) => {
    const requests = mockApi.put('/scores', undefined);
    await renderGradebook();

    enterFirstScore(text);

    expect(screen.getByText('Quiz, student 2 of 3')).toBeOnTheScreen();
    await waitForSaves();
    expect(requests.map(({ body }) => body)).toEqual([
      { assessment_id: 'quiz-1', scores: { ahmed: 7.5 } },
    ]);
  },
);

test.each(['10.5', '-1', '7.555', 'x'])('%s is refused in the form', async (text) => {
  await renderGradebook();

  enterFirstScore(text);

  expect(screen.getByText('Quiz, student 1 of 3')).toBeOnTheScreen();
  expect(useScoreEditStore.getState().edits).toEqual([]);
});

test('a score and the averages show before the server answers', async () => {
  mockApi.put('/scores', undefined);
  await renderGradebook(buildAssessment({ scores: { badr: 6 } }));

  enterFirstScore('9');

  expect(screen.getByLabelText('Ahmed, Quiz: 9')).toBeOnTheScreen();
  expect(screen.getByText('Avg 7.5')).toBeOnTheScreen();
  await waitForSaves();
});

test.each([
  ['a homework tap', () => fireEvent.press(screen.getByLabelText('Ahmed, Page 48: Not entered'))],
  ['an entered score', () => enterFirstScore('9')],
])('%s and its response re-render only that row', async (_, editScore) => {
  const scoreCell = jest.spyOn(scoreCellModule, 'ScoreCell');
  mockApi.put('/scores', undefined);
  await renderGradebook();
  scoreCell.mockClear();

  editScore();
  await waitForSaves();

  const renderedNames = scoreCell.mock.calls.map(([{ label }]) => label.split(',')[0]);
  expect(new Set(renderedNames)).toEqual(new Set(['Ahmed']));
});

test('a failed save is shown, kept and sent on retry', async () => {
  mockApi.put('/scores', createErrorResponse(500, 'internal_error'));
  await renderGradebook();
  fireEvent.press(screen.getByLabelText('Ahmed, Page 48: Not entered'));
  await screen.findByLabelText('Ahmed, Page 48: Done, Not saved');
  mockApi.put('/scores', undefined);

  pressButton('Try again');

  await waitForSaves();
  expect(screen.getByLabelText('Ahmed, Page 48: Done')).toBeOnTheScreen();
});

test('filling a column leaves entered scores alone', async () => {
  const requests = mockApi.put('/scores', undefined);
  await renderGradebook(buildAssessment({ scores: { badr: 0 } }));
  fireEvent.press(screen.getByText('Quiz'));
  fireEvent.press(screen.getByText('Fill the column'));

  pressButton('Fill empty cells (2)');

  await waitForSaves();
  expect(requests[0]?.body).toEqual({ assessment_id: 'quiz-1', scores: { ahmed: 10, turki: 10 } });
});

test('one refused score does not hold back the rest of a column', async () => {
  mockApi.put('/scores', ({ body }) =>
    JSON.stringify(body).includes('badr')
      ? createErrorResponse(422, 'student_not_enrolled')
      : undefined,
  );
  await renderGradebook();
  fireEvent.press(screen.getByText('Quiz'));
  fireEvent.press(screen.getByText('Fill the column'));

  pressButton('Fill empty cells (3)');

  await waitFor(() =>
    expect(useScoreEditStore.getState().edits).toMatchObject([{ studentId: 'badr' }]),
  );
  expect(screen.getByText('1 score was not saved')).toBeOnTheScreen();
});

test('the gradebook is read-only for a user who does not teach the course', async () => {
  await renderGradebook(buildAssessment(), buildCourse({ can_edit: false }));

  expect(screen.getByLabelText('Ahmed, Quiz: Not entered')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Add assessment' })).toBeNull();
});
