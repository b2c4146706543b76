import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getApiUrl } from '../services/api/http';
import { useAdapters } from '../services/device/AdaptersContext';
import { discardUpload, enqueueUpload, hasOwner } from '../services/media/uploadQueue';
import type { UploadTargetName } from '../services/media/uploadTargets';
import { useSessionStore } from '../store/session';
import { useUploadStore } from '../store/uploads';
import { useProfile } from './profile';

/** Returns the props with which expo-image's `Image` shows a stored file. */
export function useMediaImage(key: string | null | undefined) {
  const queryClient = useQueryClient();
  const accessToken = useSessionStore(({ session }) => session?.tokens.access_token);
  const source = useMemo(() => {
    if (!key) return undefined;
    const headers = { Authorization: `Bearer ${accessToken}` };
    return { uri: getApiUrl(`/media/${key}`), headers, cacheKey: key };
  }, [accessToken, key]);

  return {
    source,
    // An API request refreshes an expired token, which changes `source` and so retries the image.
    onError: () => void queryClient.refetchQueries({ queryKey: ['me'] }, { cancelRefetch: false }),
  };
}

/** Returns a function that queues the file at `uri` for a record. */
export function useEnqueueUpload(target: UploadTargetName) {
  const { uploadFiles } = useAdapters();
  const staffId = useProfile().id;
  return (recordId: string, uri: string) =>
    enqueueUpload(uploadFiles, { staffId, target, recordId }, uri);
}

/** The user's queued and refused uploads for one record. */
export function useUploads(target: UploadTargetName, recordId: string) {
  const { uploadFiles } = useAdapters();
  const owner = { staffId: useProfile().id, target, recordId };
  const uploads = useUploadStore(
    useShallow((state) => state.uploads.filter((upload) => hasOwner(upload, owner))),
  );

  return {
    uploads: uploads.map((upload) => ({ ...upload, uri: uploadFiles.getUri(upload.key) })),
    enqueue: (uri: string) => enqueueUpload(uploadFiles, owner, uri),
    discard: (key: string) => discardUpload(uploadFiles, key),
  };
}
