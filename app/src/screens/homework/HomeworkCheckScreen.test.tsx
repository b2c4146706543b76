import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCourse, buildGradebook, buildHomework } from '../../../test/factories/grades';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { useScoreEditStore } from '../../store/scoreEdits';
import { HomeworkCheckScreen } from './HomeworkCheckScreen';

/** Renders homework that Badr has not done, and returns the requests that save scores. */
async function renderHomework() {
  const params = { course: buildCourse(), homeworkId: 'homework-1' };
  mockApi.get('/assessments', buildGradebook(buildHomework({ scores: { badr: false } })));
  await renderScreen(<HomeworkCheckScreen route={{ params }} />);
  await screen.findByText('Ahmed');
  return mockApi.put('/scores', undefined);
}

const waitForSaves = () => waitFor(() => expect(useScoreEditStore.getState().edits).toEqual([]));

test('marking the rest done keeps a not-done mark', async () => {
  await renderHomework();

  fireEvent.press(screen.getByRole('button', { name: 'Mark the rest done' }));

  await waitForSaves();
  expect(screen.getByText('2 of 3 done, 1 not done')).toBeOnTheScreen();
});

test('two quick taps on one student are sent in order', async () => {
  const requests = await renderHomework();

  fireEvent.press(screen.getByLabelText('Badr: Done'));
  fireEvent.press(screen.getByLabelText('Badr: Done'));

  await waitForSaves();
  expect(requests.map(({ body }) => body)).toMatchObject([
    { scores: { badr: true } },
    { scores: { badr: null } },
  ]);
});
