import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profile';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { ImportScreen } from './ImportScreen';

const IMPORT_SCREEN = <ImportScreen route={{ params: undefined }} />;
const profile = buildProfile({ permissions: ['manage_students'] });

async function chooseFile(byteCount = 100) {
  const rendered = await renderScreen(IMPORT_SCREEN, { profile });
  const file = { name: 'noor.csv', byteCount, content: new Blob(['1']), deleteCopy: jest.fn() };
  rendered.adapters.filePicker.pickFile.mockResolvedValue(file);
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return { ...rendered, file };
}

test('opens the preview of the uploaded file', async () => {
  mockApi.post('/imports', { id: 'upload-1' });

  const { onNavigate } = await chooseFile();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('ImportPreview', {
      uploadId: 'upload-1',
      fileName: 'noor.csv',
    }),
  );
});

test('deletes its copy of the file after the upload', async () => {
  mockApi.post('/imports', { id: 'upload-1' });

  const { file } = await chooseFile();

  await waitFor(() => expect(file.deleteCopy).toHaveBeenCalled());
});

test('names the missing columns in the user’s language', async () => {
  const details = { columns: ['student_no', 'section'] };
  mockApi.post('/imports', createErrorResponse(422, 'import_columns_missing', details));

  await chooseFile();

  expect(await screen.findByText(/not found: Student number, Section\./)).toBeOnTheScreen();
});

test('refuses an oversized file without sending it', async () => {
  const requests = mockApi.post('/imports', { id: 'upload-1' });

  await chooseFile(11 * 1024 * 1024);

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('tells a teacher that importing is not permitted', async () => {
  await renderScreen(IMPORT_SCREEN);

  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
});
