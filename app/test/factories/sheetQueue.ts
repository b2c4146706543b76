import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiError } from '../../src/services/api/ApiError';
import { loadSheetQueue } from '../../src/services/offline/sheetQueue';
import { NOW } from '../fakes/clock';

/** Stores "Ahmed: Absent" in the default teacher's queue, after an attempt that met `error`. */
export async function storeQueuedEdit(error: ApiError): Promise<void> {
  const queue = await loadSheetQueue({
    staffId: 'staff-1',
    storage: AsyncStorage,
    getTimeMs: () => Date.parse(NOW),
    sendBatch: () => Promise.reject(error),
  });
  const change = { field: 'attendance', value: 'absent' } as const;
  queue.enqueue({ kind: 'edit', sheetId: 'sheet-1', studentId: 'ahmed', change });
  await queue.flush();
}
