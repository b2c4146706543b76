import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildExam, buildExamStudent, buildScan } from '../../../../test/factories/exams';
import { createErrorResponse, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/render';
import { SPARE_SEAT_NUMBER } from '../../../services/omr';
import { useUploadStore } from '../../../store/uploads';
import { ExamReviewScreen } from './ExamReviewScreen';

const RESULT_PATH = '/exams/{exam_id}/results/{student_id}';
const UNCERTAIN_SCAN = buildScan({
  flags: [{ index: 1, reason: 'uncertain', optionIndexes: [1] }],
});

const tapBubble = (name: string) => userEvent.press(screen.getByRole('radio', { name }));
const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save and scan next' }));

async function renderReview(scan = buildScan(), exam = buildExam()) {
  useUploadStore.setState({ uploads: [] });
  mockApi.get('/exams/{exam_id}', exam);
  const result = { scan_id: scan.id, answers: [], score: 4, image_key: null, confirmed: true };
  const requests = mockApi.put(RESULT_PATH, result);
  const view = await renderScreen(
    <ExamReviewScreen route={{ params: { examId: exam.id, scan } }} />,
  );
  await screen.findByText('Answers');
  return { requests, ...view };
}

test('the score is scaled to the maximum and follows a correction', async () => {
  await renderReview();
  expect(screen.getByLabelText('Score 4 of 6')).toBeVisible();

  await tapBubble('Question 3, C');

  expect(screen.getByLabelText('Score 6 of 6')).toBeVisible();
});

test('saving sends the corrected answers and returns to the camera', async () => {
  const { requests, isClosed } = await renderReview();
  await tapBubble('Question 1, A');

  await pressSave();

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(requests[0]?.body).toEqual({ scan_id: 'scan-1', exam_number: 41, answers: [null, 1, 3] });
});

test('a spare sheet is saved, with its photo queued, for the chosen student', async () => {
  const { isClosed } = await renderReview(buildScan({ seatNumber: SPARE_SEAT_NUMBER }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Badr Mutairi' }));

  await pressSave();

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(useUploadStore.getState().uploads).toMatchObject([{ recordId: 'exam-1/badr' }]);
});

test('a student with a score gets a warning', async () => {
  const students = [buildExamStudent({ gradebook_score: 0 })];

  await renderReview(buildScan(), buildExam({ students }));

  expect(screen.getByText('This student already has 0. Saving replaces it.')).toBeVisible();
});

test('an unsettled uncertain mark asks before saving', async () => {
  const { requests } = await renderReview(UNCERTAIN_SCAN);

  await pressSave();

  expect(await screen.findByText('Compare these questions with the paper: 2')).toBeVisible();
  expect(requests).toEqual([]);
});

test('tapping an uncertain mark accepts it', async () => {
  await renderReview(UNCERTAIN_SCAN);

  await tapBubble('Question 2, B');

  expect(screen.queryByText('Unclear')).toBeNull();
  expect(screen.getByLabelText('Score 4 of 6')).toBeVisible();
});

test('a refused save is shown and keeps the sheet open', async () => {
  const { isClosed } = await renderReview();
  mockApi.put(RESULT_PATH, () => createErrorResponse(409, 'sheet_outdated'));

  await pressSave();

  expect(await screen.findByText(/^The questions changed after/)).toBeVisible();
  expect(isClosed()).toBe(false);
});
