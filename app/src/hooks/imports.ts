import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '../services/api/ApiError';
import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import type { PickedFile } from '../services/device/filePicker';
import { useProfile } from './profile';
import { useApiMutation } from './useApiMutation';

export type ImportKind = Schemas['ImportKind'];
export type ImportOptions = Schemas['ImportOptions'];
export type ImportPreview = Schemas['ImportPreview'];

export const MAX_FILE_MEGABYTES = 10;
const IMPORT_TIMEOUT_MS = 120_000;
const IMPORTED_TOPICS = [
  'students',
  'classes',
  'staff',
  'timetable',
  'sheets',
  'dashboard',
  'setup',
];
const KIND_PERMISSIONS = [
  ['students', 'manage_students'],
  ['staff', 'manage_staff'],
  ['timetable', 'manage_school'],
] as const;

export function usePermittedImportKinds(): ImportKind[] {
  const { permissions } = useProfile();
  return KIND_PERMISSIONS.filter(([, permission]) => permissions.includes(permission)).map(
    ([kind]) => kind,
  );
}

/** Uploads a file for the server to read. `progress` is the share sent, from 0 to 1. */
export function useUploadImportFile() {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    async mutationFn({ kind, file }: { kind: ImportKind; file: PickedFile }) {
      setProgress(0);
      if ((file.byteCount ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
        throw new ApiError('import_file_too_large', 413, { max_megabytes: MAX_FILE_MEGABYTES });
      }
      return api.post('/imports', {
        query: { kind },
        form: { file: file.content },
        timeoutMs: IMPORT_TIMEOUT_MS,
        onUploadProgress: setProgress,
      });
    },
    onSettled: (_upload, _error, { file }) => file.deleteCopy(),
  });
  return { ...mutation, progress };
}

/** Keeps showing the previous preview while the one for new `options` loads. */
export function useImportPreview(upload_id: string, options: ImportOptions) {
  return useQuery({
    queryKey: ['imports', upload_id, options],
    queryFn: ({ signal }) =>
      api.post('/imports/{upload_id}/preview', { path: { upload_id }, body: options, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: false, poll: false },
  });
}

export function useCommitImport(upload_id: string) {
  return useApiMutation(
    (body: ImportOptions) =>
      api.post('/imports/{upload_id}/commit', {
        path: { upload_id },
        body,
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
    IMPORTED_TOPICS,
  );
}

export function fetchImportTemplate(kind: ImportKind, language: Schemas['Language']) {
  return api.download('/imports/template', { query: { kind, language } });
}
