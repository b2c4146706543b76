import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildImportPreview, buildImportResult } from '../../../test/factories/imports';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { ImportPreviewScreen } from './ImportPreviewScreen';

const COMMIT_PATH = '/imports/{upload_id}/commit';
const WITHDRAW_LABEL = 'Withdraw students not in the file (2)';

async function renderPreview(preview = buildImportPreview()) {
  mockApi.post('/imports/{upload_id}/preview', preview);
  const params = { uploadId: 'upload-1', fileName: 'noor.csv' };
  await renderScreen(<ImportPreviewScreen route={{ params }} />);
  await screen.findByText('Students in the file');
}

async function pressImport() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
}

test('commits without withdrawing anyone by default', async () => {
  const requests = mockApi.post(COMMIT_PATH, buildImportResult());
  await renderPreview();

  await pressImport();

  await screen.findByText('Students imported');
  expect(requests.map(({ body }) => body)).toEqual([{}]);
});

test('withdraws missing students after a confirmation', async () => {
  const requests = mockApi.post(COMMIT_PATH, buildImportResult());
  await renderPreview();

  fireEvent(screen.getByLabelText(WITHDRAW_LABEL), 'valueChange', true);
  await pressImport();
  fireEvent.press(await screen.findByRole('button', { name: 'Import and withdraw' }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ withdraw_missing: true }));
});

test('commits a corrected grade code', async () => {
  const requests = mockApi.post(COMMIT_PATH, buildImportResult());
  await renderPreview();

  fireEvent.press(screen.getByRole('radio', { name: 'Matching' }));
  fireEvent.press(await screen.findByText('0725'));
  fireEvent.press(await screen.findByText('Grade 2'));
  await pressImport();

  await waitFor(() => expect(requests[0]?.body).toEqual({ grades: { '0725': 2 } }));
});

test('translates a row error', async () => {
  const error = { sheet: null, row: 7, value: '', message: '' };
  await renderPreview(
    buildImportPreview({
      errors: [{ ...error, code: 'missing_value', column: 'student_no' }],
      error_count: 1,
      skipped_row_count: 1,
    }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Show' }));

  expect(await screen.findByText('Row 7, Student number')).toBeOnTheScreen();
  expect(screen.getByText('The cell is empty.')).toBeOnTheScreen();
});

test('cannot commit while a class name is unresolved', async () => {
  const classes = [{ name: 'Gifted', school_class: null, is_new: false }];

  await renderPreview(buildImportPreview({ classes, unresolved_count: 1 }));

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('keeps the preview after a failed commit', async () => {
  mockApi.post(COMMIT_PATH, createErrorResponse(503, 'service_unavailable'));
  await renderPreview();

  await pressImport();

  expect(await screen.findByText('The import did not finish')).toBeOnTheScreen();
  expect(screen.getByText('Students in the file')).toBeOnTheScreen();
});
