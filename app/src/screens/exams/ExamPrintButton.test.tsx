import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildExam, buildExamStudent } from '../../../test/factories/exams';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { useUploadStore } from '../../store/uploads';
import { ExamPrintButton } from './ExamPrintButton';

/** Saves as PDF while the server holds `storedExam`, and returns the shared document. */
async function saveAsPdf(storedExam = buildExam()) {
  useUploadStore.setState({ uploads: [] });
  mockApi.post('/exams/{exam_id}/printings', storedExam);
  const { adapters } = await renderScreen(<ExamPrintButton exam={buildExam()} />);
  await userEvent.press(screen.getByRole('button', { name: 'Print questions and sheets' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Save as PDF' }));
  await waitFor(() => expect(screen.queryByText('Save as PDF')).not.toBeOnTheScreen());
  return adapters.printer.sharePdf.mock.lastCall?.[0].html;
}

test('the PDF is queued for upload under the revision that it shows', async () => {
  await saveAsPdf(buildExam({ revision: 3 }));

  expect(useUploadStore.getState().uploads).toMatchObject([
    { target: 'examPdf', recordId: 'exam-1/3' },
  ]);
});

test('a key-only exam prints no questions', async () => {
  const document = await saveAsPdf(buildExam({ is_key_only: true }));

  expect(document).toContain('Hassan Zahrani');
  expect(document).not.toContain('Second');
});

test('a student who left the class gets no sheet', async () => {
  const students = [buildExamStudent({ is_enrolled: false })];

  expect(await saveAsPdf(buildExam({ students }))).not.toContain('Hassan Zahrani');
});
