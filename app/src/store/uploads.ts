import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ErrorCode } from '../services/api/ApiError';
import type { UploadTargetName } from '../services/media/uploadTargets';

export interface Upload {
  /** The media key, which also names the file on the phone. */
  key: string;
  /** Only this user sees and sends the upload. */
  staffId: string;
  target: UploadTargetName;
  recordId: string;
  /** Set once the server has refused the upload, which is then not retried. */
  errorCode?: ErrorCode;
}

/** Queued uploads, oldest first. They outlast a restart and a sign-out. */
export const useUploadStore = create<{ uploads: Upload[] }>()(
  persist(() => ({ uploads: [] as Upload[] }), {
    name: 'upload-queue',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
