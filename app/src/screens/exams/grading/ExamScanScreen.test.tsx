import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildExam } from '../../../../test/factories/exams';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/render';
import { ExamScanScreen } from './ExamScanScreen';

const getCaptureButton = () => screen.getByRole('button', { name: 'Capture sheet' });

async function renderScanner() {
  mockApi.get('/exams/{exam_id}', buildExam());
  await renderScreen(<ExamScanScreen route={{ params: { examId: 'exam-1' } }} />);
  await screen.findByRole('button', { name: 'Capture sheet', disabled: false });
}

test('an unreadable photo gets advice', async () => {
  await renderScanner();

  await userEvent.press(getCaptureButton());

  expect(await screen.findByText('The photo could not be taken. Try again.')).toBeVisible();
});

test('capture is disabled once the camera stops', async () => {
  await renderScanner();

  fireEvent(screen.getByTestId('camera-preview'), 'error');

  expect(getCaptureButton()).toBeDisabled();
});
