import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ErrorCode } from '../services/api/ApiError';

/** A boolean says whether homework is done. Null is a blank score. */
export type ScoreValue = number | boolean | 'absent' | null;

export interface ScoreEdit {
  /** Only this user sees and sends the edit. */
  staffId: string;
  assessmentId: string;
  studentId: string;
  value: ScoreValue;
  /** Set while the last attempt to send it has failed. */
  failure?: { code: ErrorCode; isPermanent: boolean };
}

/** Scores that the server has not confirmed, one per cell. They outlast a restart. */
export const useScoreEditStore = create<{ edits: ScoreEdit[] }>()(
  persist(() => ({ edits: [] as ScoreEdit[] }), {
    name: 'score-edits',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateScoreEdits(update: (edits: ScoreEdit[]) => ScoreEdit[]): void {
  useScoreEditStore.setState(({ edits }) => ({ edits: update(edits) }));
}
