import { notifyManager, queryOptions, type QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { isEdit, type SheetOperation } from './sheetOperations';

export function createSheetQuery(sheetId: string) {
  return queryOptions({
    queryKey: ['sheets', sheetId],
    queryFn: ({ signal }) =>
      api.get('/sheets/{sheet_id}/entries', { path: { sheet_id: sheetId }, signal }),
  });
}

function requestBatch(first: SheetOperation, batch: SheetOperation[]): Promise<Schemas['Sheet']> {
  const path = { sheet_id: first.sheetId };
  if (first.kind === 'submit') {
    const body = { submitted_at: new Date(first.timestampMs).toISOString() };
    return api.post('/sheets/{sheet_id}/submit', { path, body });
  }
  const edits = batch.filter(isEdit).map(({ studentId, change, timestampMs }) => ({
    student_id: studentId,
    [change.field]: change.value,
    edited_at: new Date(timestampMs).toISOString(),
  }));
  return api.put('/sheets/{sheet_id}/entries', { path, body: { edits } });
}

/** Sends one batch of the queue and puts the server's sheet in the cache. */
export async function sendSheetBatch(queryClient: QueryClient, batch: SheetOperation[]) {
  const [first] = batch;
  if (!first) return;
  const { queryKey } = createSheetQuery(first.sheetId);
  try {
    const sheet = await requestBatch(first, batch);
    // A refetch that started before this write would bring back the old marks.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, sheet);
  } catch (error) {
    const isRefused = error instanceof ApiError && error.isPermanent;
    if (isRefused) void queryClient.invalidateQueries({ queryKey });
    throw error;
  }
  if (first.kind === 'submit') void queryClient.invalidateQueries({ queryKey: ['timetable'] });
  // Rows must receive the new sheet before the queue drops the batch, or its marks would flicker.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

/** Caches the user's own sheets from `from` to `to`, so that they open offline. */
export async function prefetchSheets(queryClient: QueryClient, from: string, to: string) {
  const requestedAt = Date.now();
  const sheets = await api.get('/sheets', { query: { from, to } });
  for (const sheet of sheets) {
    const { queryKey } = createSheetQuery(sheet.id);
    const isCacheNewer = (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) >= requestedAt;
    if (!isCacheNewer) queryClient.setQueryData(queryKey, sheet, { updatedAt: requestedAt });
  }
  return sheets.length;
}
