import { QueryClient } from '@tanstack/react-query';

import { createFakeUploadFiles } from '../../../test/fakes/media';
import { buildStudent } from '../../../test/factories/students';
import { createErrorResponse, createNetworkFailure, mockApi } from '../../../test/mockApi';
import { startSession } from '../../store/session';
import { useUploadStore } from '../../store/uploads';
import { createUploadSender, enqueueUpload } from './uploadQueue';

const OWNER = { staffId: 'staff-1', target: 'studentPhoto', recordId: 'student-1' } as const;
const TOKENS = { access_token: 'access', refresh_token: 'refresh' };

const getUploads = () => useUploadStore.getState().uploads;

async function queuePhoto(senderId: string = OWNER.staffId) {
  useUploadStore.setState({ uploads: [] });
  startSession(TOKENS);
  const files = createFakeUploadFiles();
  await enqueueUpload(files, OWNER, 'file:///photo.jpg');
  return {
    files,
    key: getUploads()[0]?.key,
    sendUploads: createUploadSender(files, new QueryClient(), senderId),
    uploadRequests: mockApi.post('/media', { key: 'stored' }),
    attachRequests: mockApi.put('/students/{student_id}/photo', buildStudent()),
  };
}

test('attaches a photo once a failed upload is retried', async () => {
  const { key, sendUploads, attachRequests } = await queuePhoto();
  mockApi.post('/media', createNetworkFailure());
  await sendUploads();
  mockApi.post('/media', { key: 'stored' });

  await sendUploads();

  expect(attachRequests.map(({ body }) => body)).toEqual([{ photo_key: key }]);
});

test('deletes the local file of an attached upload', async () => {
  const { files, sendUploads } = await queuePhoto();

  await sendUploads();

  expect([getUploads().length, files.keys.size]).toEqual([0, 0]);
});

test('keeps an upload whose attachment failed', async () => {
  const { key, sendUploads } = await queuePhoto();
  mockApi.put('/students/{student_id}/photo', createErrorResponse(503, 'service_unavailable'));

  await sendUploads();

  expect(getUploads()).toEqual([{ ...OWNER, key }]);
});

test('records a refusal and does not retry it', async () => {
  const { sendUploads } = await queuePhoto();
  const requests = mockApi.post('/media', createErrorResponse(422, 'invalid_image'));
  await sendUploads();

  await sendUploads();

  expect([getUploads()[0]?.errorCode, requests.length]).toEqual(['invalid_image', 1]);
});

test('replaces a queued photo of the same student', async () => {
  const { files, key } = await queuePhoto();

  await enqueueUpload(files, OWNER, 'file:///second.jpg');

  expect(getUploads().map((upload) => upload.key === key)).toEqual([false]);
});

test('does not send the uploads of another user', async () => {
  const { sendUploads, uploadRequests } = await queuePhoto('staff-2');

  await sendUploads();

  expect(uploadRequests).toEqual([]);
});

test('does not attach under a session that began during the upload', async () => {
  const { sendUploads, attachRequests } = await queuePhoto();
  mockApi.post('/media', () => {
    startSession(TOKENS);
    return { key: 'stored' };
  });

  await sendUploads();

  expect(attachRequests).toEqual([]);
});
