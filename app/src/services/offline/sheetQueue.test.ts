import fc from 'fast-check';

import { createFakeSecureStorage } from '../../../test/fakes/secureStorage';
import { ApiError } from '../api/ApiError';
import { isEdit, type Marks, type SheetAction, type SheetOperation } from './sheetOperations';
import { loadSheetQueue, type SheetQueueOptions } from './sheetQueue';

const SUBMIT: SheetAction = { kind: 'submit', sheetId: 'sheet-1' };

function createEdit(
  studentId: string,
  value: Marks['attendance'] = 'absent',
  sheetId = 'sheet-1',
): SheetAction {
  return { kind: 'edit', sheetId, studentId, change: { field: 'attendance', value } };
}

/** Applies the server's rules: all of a batch or none, and the later timestamp wins. */
function createServer(lockedStudentIds: string[] = []) {
  const marks: Record<string, string | number> = {};
  const timestamps: Record<string, number> = {};

  async function sendBatch(batch: SheetOperation[]) {
    const edits = batch.filter(isEdit);
    const student_ids = lockedStudentIds.filter((id) =>
      edits.some(({ studentId }) => studentId === id),
    );
    if (student_ids.length > 0) throw new ApiError('admin_entry_locked', 409, { student_ids });
    for (const { sheetId, studentId, change, timestampMs } of edits) {
      const key = `${sheetId}/${studentId}`;
      if (timestampMs < (timestamps[key] ?? -Infinity)) continue;
      marks[key] = change.value;
      timestamps[key] = timestampMs;
    }
  }
  return { marks, sendBatch };
}

function loadQueue(options: Partial<SheetQueueOptions>) {
  return loadSheetQueue({
    staffId: 'staff-1',
    storage: createFakeSecureStorage(),
    getTimeMs: () => 1_000,
    sendBatch: () => Promise.reject(new ApiError('network')),
    ...options,
  });
}

test('stores an edit before sending it', async () => {
  const events: string[] = [];
  const queue = await loadQueue({
    storage: {
      getItem: async () => null,
      setItem: () => Promise.resolve().then(() => void events.push('stored')),
    },
    sendBatch: async () => void events.push('sent'),
  });

  queue.enqueue(createEdit('ahmed'));
  await queue.flush();

  expect(events.slice(0, 2)).toEqual(['stored', 'sent']);
});

test("does not load another user's operations", async () => {
  const storage = createFakeSecureStorage();
  (await loadQueue({ storage })).enqueue(createEdit('ahmed'));

  const otherQueue = await loadQueue({ storage, staffId: 'staff-2' });

  expect(otherQueue.store.getState().pending).toEqual([]);
});

test('sends edits before the submit that followed them', async () => {
  const batches: string[][] = [];
  const queue = await loadQueue({
    sendBatch: async (batch) => void batches.push(batch.map(({ kind }) => kind)),
  });
  [createEdit('ahmed'), createEdit('badr'), SUBMIT, createEdit('turki')].forEach(queue.enqueue);

  await queue.flush();

  expect(batches).toEqual([['edit', 'edit'], ['submit'], ['edit']]);
});

test('replays an edit with its original timestamp after a lost response', async () => {
  const sendBatch = jest.fn().mockRejectedValueOnce(new ApiError('timeout'));
  const getTimeMs = jest.fn().mockReturnValueOnce(1_000).mockReturnValue(9_000);
  const queue = await loadQueue({ sendBatch, getTimeMs });
  queue.enqueue(createEdit('ahmed'));
  await queue.flush();

  await queue.flush();

  const expectedBatch = [{ ...createEdit('ahmed'), timestampMs: 1_000 }];
  expect(sendBatch.mock.calls).toEqual([[expectedBatch], [expectedBatch]]);
});

test('one conflicting edit does not block the others', async () => {
  const server = createServer(['badr']);
  const queue = await loadQueue(server);
  [createEdit('ahmed'), createEdit('badr'), createEdit('turki', 'late')].forEach(queue.enqueue);

  await queue.flush();

  expect(server.marks).toEqual({ 'sheet-1/ahmed': 'absent', 'sheet-1/turki': 'late' });
  expect(queue.store.getState()).toMatchObject({
    pending: [],
    failed: [{ studentId: 'badr', errorCode: 'admin_entry_locked' }],
  });
});

test('a refusal that names no student fails only the invalid edit', async () => {
  const queue = await loadQueue({
    async sendBatch(batch) {
      const hasLateEdit = batch.filter(isEdit).some(({ studentId }) => studentId === 'badr');
      if (hasLateEdit) throw new ApiError('edit_window_closed', 422);
    },
  });
  [createEdit('ahmed'), createEdit('badr')].forEach(queue.enqueue);

  await queue.flush();

  expect(queue.store.getState()).toMatchObject({ pending: [], failed: [{ studentId: 'badr' }] });
});

test('a server error on one sheet does not hold back another', async () => {
  const sendBatch = jest.fn().mockRejectedValueOnce(new ApiError('internal_error', 500));
  const queue = await loadQueue({ sendBatch });
  [createEdit('ahmed'), createEdit('badr', 'late', 'sheet-2')].forEach(queue.enqueue);

  await queue.flush();

  expect(queue.store.getState()).toMatchObject({ pending: [{ studentId: 'ahmed' }], failed: [] });
});

test('sends nothing after it is closed', async () => {
  const server = createServer();
  const queue = await loadQueue(server);
  queue.enqueue(createEdit('ahmed'));

  queue.close();
  await queue.flush();

  expect(server.marks).toEqual({});
});

test('still sends an edit that the phone could not store', async () => {
  const server = createServer();
  const storage = {
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('disk full')),
  };
  const queue = await loadQueue({ ...server, storage });

  queue.enqueue(createEdit('ahmed'));
  await queue.flush();

  expect(server.marks).toEqual({ 'sheet-1/ahmed': 'absent' });
  expect(queue.store.getState().hasStorageFailed).toBe(true);
});

test('the server ends with the last tap on each student, whatever fails in between', async () => {
  const stepArbitrary = fc.record({
    sheetId: fc.constantFrom('sheet-1', 'sheet-2'),
    studentId: fc.constantFrom('ahmed', 'badr', 'locked'),
    value: fc.constantFrom<Marks['attendance']>('present', 'absent', 'late', 'excused'),
    clockMs: fc.nat(10_000),
    network: fc.constantFrom('up', 'down', 'losesResponses'),
    next: fc.constantFrom('tap', 'submit', 'startFlush', 'awaitFlush', 'restart'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      const server = createServer(['locked']);
      const expectedMarks: Record<string, string> = {};
      const conditions = { network: 'up', clockMs: 0 };
      const options = {
        storage: createFakeSecureStorage(),
        getTimeMs: () => conditions.clockMs,
        async sendBatch(batch: SheetOperation[]) {
          if (conditions.network === 'down') throw new ApiError('network');
          await server.sendBatch(batch);
          if (conditions.network === 'losesResponses') throw new ApiError('timeout');
        },
      };
      let queue = await loadQueue(options);

      for (const { sheetId, studentId, value, next, network, clockMs } of steps) {
        Object.assign(conditions, { network, clockMs });
        queue.enqueue(createEdit(studentId, value, sheetId));
        if (studentId !== 'locked') expectedMarks[`${sheetId}/${studentId}`] = value;
        if (next === 'submit') queue.enqueue({ kind: 'submit', sheetId });
        if (next === 'startFlush') await Promise.race([queue.flush(), Promise.resolve()]);
        if (next === 'awaitFlush') await queue.flush();
        if (next === 'restart') {
          queue.close();
          queue = await loadQueue(options);
        }
      }
      // The first call can join a pass that began while the network was down.
      conditions.network = 'up';
      await queue.flush();
      await queue.flush();

      expect(server.marks).toEqual(expectedMarks);
      expect(queue.store.getState().pending).toEqual([]);
    }),
    { seed: 840, numRuns: 300 },
  );
});
