import type { QueryClient } from '@tanstack/react-query';

import { updateScoreEdits, useScoreEditStore, type ScoreEdit } from '../../store/scoreEdits';
import { ApiError, getErrorCode } from '../api/ApiError';
import { api } from '../api/client';
import type { Schemas } from '../api/types';

export const GRADEBOOK_KEY = ['grades', 'gradebook'];

/** One request at a time per session, so that two edits of a cell arrive in order. */
const sendingClients = new WeakSet<QueryClient>();

const isSameCell = (first: ScoreEdit, second: ScoreEdit) =>
  first.staffId === second.staffId &&
  first.assessmentId === second.assessmentId &&
  first.studentId === second.studentId;

export function enqueueScoreEdits(newEdits: ScoreEdit[]): void {
  updateScoreEdits((edits) => [
    ...edits.filter((edit) => !newEdits.some((newEdit) => isSameCell(edit, newEdit))),
    ...newEdits,
  ]);
}

function cacheScores(queryClient: QueryClient, assessmentId: string, batch: ScoreEdit[]): void {
  queryClient.setQueriesData<Schemas['Gradebook']>({ queryKey: GRADEBOOK_KEY }, (gradebook) => {
    const saved = gradebook?.assessments.find(({ id }) => id === assessmentId);
    if (!gradebook || !saved) return undefined;
    const scores = { ...saved.scores };
    for (const { studentId, value } of batch) {
      if (value === null) delete scores[studentId];
      else scores[studentId] = value;
    }
    const assessments = gradebook.assessments.map((assessment) =>
      assessment === saved ? { ...saved, scores } : assessment,
    );
    return { ...gradebook, assessments };
  });
  // A response that is on its way may predate the save.
  void queryClient.invalidateQueries({ queryKey: GRADEBOOK_KEY, fetchStatus: 'fetching' });
}

async function sendBatch(queryClient: QueryClient, assessmentId: string, batch: ScoreEdit[]) {
  const scores = Object.fromEntries(batch.map(({ studentId, value }) => [studentId, value]));
  try {
    await api.put('/scores', { body: { assessment_id: assessmentId, scores } });
    cacheScores(queryClient, assessmentId, batch);
    updateScoreEdits((edits) => edits.filter((edit) => !batch.includes(edit)));
  } catch (error) {
    const isPermanent = error instanceof ApiError && error.isPermanent;
    if (isPermanent && batch.length > 1) {
      // One refused score must not hold back the others.
      for (const edit of batch) await sendBatch(queryClient, assessmentId, [edit]);
      return;
    }
    const failure = { code: getErrorCode(error), isPermanent };
    updateScoreEdits((edits) =>
      edits.map((edit) => (batch.includes(edit) ? { ...edit, failure } : edit)),
    );
    if (isPermanent) void queryClient.invalidateQueries({ queryKey: GRADEBOOK_KEY });
  }
}

/** Sends the user's edits, except those that the server has refused. */
export async function sendScoreEdits(queryClient: QueryClient, staffId: string): Promise<void> {
  if (sendingClients.has(queryClient) || useScoreEditStore.getState().edits.length === 0) return;
  sendingClients.add(queryClient);
  updateScoreEdits((edits) =>
    edits.map((edit) =>
      edit.failure?.isPermanent === false ? { ...edit, failure: undefined } : edit,
    ),
  );
  const listPending = () =>
    useScoreEditStore.getState().edits.filter((edit) => edit.staffId === staffId && !edit.failure);

  for (let pending = listPending(); pending[0]; pending = listPending()) {
    const { assessmentId } = pending[0];
    const batch = pending.filter((edit) => edit.assessmentId === assessmentId);
    await sendBatch(queryClient, assessmentId, batch);
  }
  sendingClients.delete(queryClient);
}
