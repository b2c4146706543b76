import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildExam } from '../../../../test/factories/exams';
import { buildProfile } from '../../../../test/factories/profile';
import { createErrorResponse, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/render';
import { EditExamScreen } from './EditExamScreen';
import { getExamValues } from './examForm';

const DRAFT_KEY = `exam-draft:${buildProfile().id}:exam-1`;

async function pressControls(role: string, ...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(await screen.findByRole(role, { name }));
}

async function renderEditor() {
  mockApi.get('/exams/{exam_id}', buildExam());
  const requests = mockApi.put('/exams/{exam_id}', buildExam());
  await renderScreen(<EditExamScreen route={{ params: { examId: 'exam-1' } }} />);
  return requests;
}

test('a moved question keeps its id and key', async () => {
  const requests = await renderEditor();

  await pressControls('button', /Second/, 'Move up', 'Save');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({
    questions: [{ id: 'Second', correct: 1 }, { id: 'First', correct: 0 }, { id: 'Third' }],
  });
});

test('key-only mode keeps the typed questions and needs no text for a new one', async () => {
  const requests = await renderEditor();
  await pressControls('radio', 'Answer key only');
  await pressControls('button', 'Add question');
  await pressControls('radio', 'Question 4, D');

  await pressControls('button', 'Save');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({
    is_key_only: true,
    questions: [{ text: 'First' }, {}, {}, { text: '', correct: 3 }],
  });
});

test('a question without a correct answer is not saved', async () => {
  const requests = await renderEditor();

  await pressControls('button', 'Add question', 'Save');

  expect(await screen.findByText('Choose the correct answer')).toBeVisible();
  expect(requests).toEqual([]);
});

test('a corrected key is sent again once the regrade is confirmed', async () => {
  await renderEditor();
  mockApi.put('/exams/{exam_id}', () =>
    createErrorResponse(409, 'regrade_unconfirmed', { changed_count: 12, edited_count: 0 }),
  );
  await pressControls('button', 'Save');
  await screen.findByText('Results that change: 12.');
  const requests = mockApi.put('/exams/{exam_id}', buildExam());

  await pressControls('button', 'Regrade');

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ confirmed_effect: 'regrade' }));
});

test('typed text is stored as a draft', async () => {
  await renderEditor();
  await pressControls('button', /First/);

  fireEvent.changeText(screen.getByLabelText('Question text'), 'Half of 8?');

  await waitFor(async () => expect(await AsyncStorage.getItem(DRAFT_KEY)).toContain('Half of 8?'));
});

test('a stored draft is restored', async () => {
  const values = getExamValues(buildExam());
  const questions = [{ ...values.questions[0], text: 'Draft one' }, values.questions[1]];
  await AsyncStorage.setItem(DRAFT_KEY, JSON.stringify({ ...values, questions }));

  await renderEditor();

  expect(await screen.findByText('Draft one')).toBeVisible();
});
