import type { QueryClient } from '@tanstack/react-query';

import { getSession } from '../../store/session';
import { useUploadStore, type Upload } from '../../store/uploads';
import { ApiError } from '../api/ApiError';
import { api } from '../api/client';
import { createId } from '../api/createId';
import type { UploadFiles } from '../device/uploadFiles';
import { UPLOAD_TARGETS } from './uploadTargets';

const UPLOAD_TIMEOUT_MS = 120_000;

export type UploadOwner = Pick<Upload, 'staffId' | 'target' | 'recordId'>;

const getUploads = () => useUploadStore.getState().uploads;

export function hasOwner(upload: Upload, { staffId, target, recordId }: UploadOwner): boolean {
  return upload.staffId === staffId && upload.target === target && upload.recordId === recordId;
}

export function discardUpload(files: UploadFiles, key: string): void {
  useUploadStore.setState({ uploads: getUploads().filter((upload) => upload.key !== key) });
  files.deleteFile(key);
}

/** Copies the file at `uri` and queues it. */
export async function enqueueUpload(files: UploadFiles, owner: UploadOwner, uri: string) {
  const key = createId();
  await files.saveFile(key, uri);
  if (UPLOAD_TARGETS[owner.target].isSingle) {
    const replacedUploads = getUploads().filter((upload) => hasOwner(upload, owner));
    for (const upload of replacedUploads) discardUpload(files, upload.key);
  }
  useUploadStore.setState({ uploads: [...getUploads(), { ...owner, key }] });
}

/** Returns a function that sends the user's uploads. It never rejects, and calls share one pass. */
export function createUploadSender(files: UploadFiles, queryClient: QueryClient, staffId: string) {
  const sessionId = getSession()?.id;
  let activePass: Promise<void> | null = null;

  // Nothing may go out after a discard, or under the next user's token.
  const isSendable = ({ key }: Upload) =>
    getSession()?.id === sessionId && getUploads().some((upload) => upload.key === key);

  async function sendUpload(upload: Upload): Promise<void> {
    const { key, recordId } = upload;
    const { kind, attach, topics } = UPLOAD_TARGETS[upload.target];
    const file = await files.openFile(key);
    if (!file) throw new ApiError('media_unavailable', 422);
    // Repeated even after a success: the server deletes a file that no record takes within a day.
    await api.post('/media', { form: { key, kind, file }, timeoutMs: UPLOAD_TIMEOUT_MS });
    if (!isSendable(upload)) return;
    await attach(recordId, key);
    await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
    discardUpload(files, key);
  }

  function markRefused(key: string, { code }: ApiError): void {
    useUploadStore.setState({
      uploads: getUploads().map((upload) =>
        upload.key === key ? { ...upload, errorCode: code } : upload,
      ),
    });
  }

  async function sendPending(): Promise<void> {
    const attemptedKeys = new Set<string>();
    const isDue = (upload: Upload) =>
      upload.staffId === staffId && !upload.errorCode && !attemptedKeys.has(upload.key);

    while (true) {
      const upload = getUploads().find(isDue);
      if (!upload || !isSendable(upload)) return;
      attemptedKeys.add(upload.key);
      try {
        await sendUpload(upload);
      } catch (error) {
        // Any other failure leaves the upload queued for the next pass.
        if (error instanceof ApiError && error.isPermanent) markRefused(upload.key, error);
      }
    }
  }

  return () => (activePass ??= sendPending().finally(() => (activePass = null)));
}
