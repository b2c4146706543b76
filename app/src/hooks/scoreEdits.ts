import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { applyEdits, type GridRow } from '../services/grades/grid';
import { enqueueScoreEdits, sendScoreEdits } from '../services/grades/scoreSync';
import { useScoreEditStore, type ScoreValue } from '../store/scoreEdits';
import { useProfile } from './profile';

/** The user's unconfirmed scores. With `studentId`, only that student's cause a render. */
export function useScoreEdits(studentId?: string) {
  const staffId = useProfile().id;
  return useScoreEditStore(
    useShallow(({ edits }) =>
      edits.filter(
        (edit) => edit.staffId === staffId && (!studentId || edit.studentId === studentId),
      ),
    ),
  );
}

/** `rows` with the unconfirmed scores applied. */
export function useEditedRows(rows: GridRow[]): GridRow[] {
  const edits = useScoreEdits();
  return rows.map((row) => applyEdits(row, edits));
}

export function useSendScoreEdits() {
  const queryClient = useQueryClient();
  const staffId = useProfile().id;
  return useCallback(() => void sendScoreEdits(queryClient, staffId), [queryClient, staffId]);
}

/** Returns a function that shows `scores`, keyed by student id, at once and sends them. */
export function useSaveScores() {
  const staffId = useProfile().id;
  const sendEdits = useSendScoreEdits();
  return (assessmentId: string, scores: Record<string, ScoreValue>) => {
    enqueueScoreEdits(
      Object.entries(scores).map(([studentId, value]) => ({
        staffId,
        assessmentId,
        studentId,
        value,
      })),
    );
    sendEdits();
  };
}
