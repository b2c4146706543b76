import { createStore } from 'zustand';

import { ApiError } from '../api/ApiError';
import {
  hasSameTarget,
  isEdit,
  selectNextBatch,
  type FailedOperation,
  type SheetAction,
  type SheetOperation,
} from './sheetOperations';

interface StoredQueue {
  pending: SheetOperation[];
  failed: FailedOperation[];
  lastTimestampMs: number;
}

export interface SheetQueueState extends StoredQueue {
  /** True while the phone refuses to store the queue, which then exists in memory only. */
  hasStorageFailed: boolean;
}

export interface SheetQueueOptions {
  staffId: string;
  storage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
  };
  getTimeMs: () => number;
  /** Sends one batch from `selectNextBatch`; rejects with `ApiError`. */
  sendBatch: (batch: SheetOperation[]) => Promise<void>;
}

export type SheetQueue = Awaited<ReturnType<typeof loadSheetQueue>>;

const EMPTY_QUEUE: StoredQueue = { pending: [], failed: [], lastTimestampMs: 0 };

function omitOperations<Operation extends SheetOperation>(
  operations: Operation[],
  omitted: SheetOperation[],
): Operation[] {
  const omittedTimestamps = new Set(omitted.map(({ timestampMs }) => timestampMs));
  return operations.filter(({ timestampMs }) => !omittedTimestamps.has(timestampMs));
}

/** Returns the edits of the students that `error` names. */
function selectRefusedEdits(batch: SheetOperation[], error: ApiError): SheetOperation[] {
  const studentIds = error.details.student_ids;
  if (!Array.isArray(studentIds)) return [];
  return batch.filter(isEdit).filter(({ studentId }) => studentIds.includes(studentId));
}

/** Loads one user's persisted, ordered queue of lesson-sheet edits and submits. */
export async function loadSheetQueue({
  staffId,
  storage,
  getTimeMs,
  sendBatch,
}: SheetQueueOptions) {
  const storageKey = `sheet-queue:${staffId}`;
  const storedQueue = await storage.getItem(storageKey);
  const store = createStore<SheetQueueState>(() => ({
    ...(storedQueue ? (JSON.parse(storedQueue) as StoredQueue) : EMPTY_QUEUE),
    hasStorageFailed: false,
  }));
  let lastWrite = Promise.resolve();
  let activeFlush: Promise<void> | null = null;
  let isClosed = false;

  function updateQueue(changes: Partial<StoredQueue>): void {
    // After a sign-out the stored queue may belong to a newer instance.
    if (isClosed) return;
    store.setState(changes);
    const { pending, failed, lastTimestampMs } = store.getState();
    lastWrite = storage
      .setItem(storageKey, JSON.stringify({ pending, failed, lastTimestampMs }))
      .then(
        () => store.setState({ hasStorageFailed: false }),
        () => store.setState({ hasStorageFailed: true }),
      );
  }

  function enqueue(action: SheetAction): void {
    const { pending, failed, lastTimestampMs } = store.getState();
    // Strictly increasing, so that a clock correction cannot reorder two taps.
    const timestampMs = Math.max(getTimeMs(), lastTimestampMs + 1);
    const isRetained = (operation: SheetOperation) => !hasSameTarget(operation, action);
    updateQueue({
      pending: [...pending.filter(isRetained), { ...action, timestampMs }],
      failed: failed.filter(isRetained),
      lastTimestampMs: timestampMs,
    });
  }

  function markFailed(operations: SheetOperation[], error: ApiError): void {
    const { pending, failed } = store.getState();
    const remaining = omitOperations(pending, operations);
    const refused = omitOperations(pending, remaining);
    updateQueue({
      pending: remaining,
      failed: [...failed, ...refused.map((operation) => ({ ...operation, errorCode: error.code }))],
    });
  }

  async function deliverBatch(batch: SheetOperation[]): Promise<void> {
    if (isClosed) return;
    try {
      await sendBatch(batch);
      updateQueue({ pending: omitOperations(store.getState().pending, batch) });
    } catch (error) {
      if (!(error instanceof ApiError && error.isPermanent)) throw error;
      const refused = batch.length === 1 ? batch : selectRefusedEdits(batch, error);
      if (refused.length > 0) return markFailed(refused, error);
      // The refusal names no student: send the edits separately, so that only the invalid ones fail.
      for (const operation of batch) await deliverBatch([operation]);
    }
  }

  async function deliverPending(): Promise<void> {
    const deferredSheetIds = new Set<string>();
    while (!isClosed) {
      await lastWrite;
      const { pending } = store.getState();
      const batch = selectNextBatch(
        pending.filter(({ sheetId }) => !deferredSheetIds.has(sheetId)),
      );
      if (!batch[0]) return;
      const { sheetId } = batch[0];
      // A temporary failure keeps this sheet's operations, in order, for the next flush.
      await deliverBatch(batch).catch(() => deferredSheetIds.add(sheetId));
    }
  }

  return {
    store,
    enqueue,

    /** Sends what is pending. Never rejects; concurrent calls share one pass. */
    flush(): Promise<void> {
      activeFlush ??= deliverPending().finally(() => (activeFlush = null));
      return activeFlush;
    },

    /** Queues a failed operation again with its original timestamp. */
    retry({ errorCode: _errorCode, ...operation }: FailedOperation): void {
      const { pending, failed } = store.getState();
      updateQueue({
        pending: [...pending, operation],
        failed: omitOperations(failed, [operation]),
      });
    },

    discard(operation: FailedOperation): void {
      updateQueue({ failed: omitOperations(store.getState().failed, [operation]) });
    },

    /** Stops sending, so that nothing goes out under the next user's token. */
    close(): void {
      isClosed = true;
    },
  };
}
