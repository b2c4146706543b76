import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useToast } from '../../components';
import { useProfile } from '../../hooks/profile';
import { translateError } from '../../i18n';
import { useAdapters } from '../../services/device/AdaptersContext';
import { createUploadSender } from '../../services/media/uploadQueue';
import { getSession } from '../../store/session';
import { useUploadStore, type Upload } from '../../store/uploads';

const RETRY_INTERVAL_MS = 15_000;

const isRefused = (upload: Upload) => upload.errorCode !== undefined;

function clearImagesAfterSignOut(): void {
  if (!getSession()) void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Sends queued uploads while online, and reports a refusal on whichever screen is open. */
export function UploadTask() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { uploadFiles } = useAdapters();
  const staffId = useProfile().id;
  const sendUploads = useMemo(
    () => createUploadSender(uploadFiles, queryClient, staffId),
    [queryClient, staffId, uploadFiles],
  );

  useEffect(() => {
    if (!isOnline) return;
    void sendUploads();
    const timer = setInterval(sendUploads, RETRY_INTERVAL_MS);
    const unsubscribe = useUploadStore.subscribe(({ uploads }, previousState) => {
      const refusal = uploads.find(
        (upload) => isRefused(upload) && !previousState.uploads.includes(upload),
      );
      if (refusal?.staffId === staffId) {
        const reason = translateError({ code: refusal.errorCode });
        toast.showError(t('media.refusalNotice', { reason }));
      }
      void sendUploads();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isOnline, sendUploads, staffId, t, toast]);

  useEffect(() => clearImagesAfterSignOut, []);

  return null;
}
