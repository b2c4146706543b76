import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '../services/api/types';

/** The edits of one visit that the server has not yet stored. */
export type VisitDraft = Partial<
  Pick<Schemas['VisitDetail'], 'ratings' | 'strengths' | 'recommendations'>
>;

/** Drafts by user and visit. They outlast a restart and a sign-out. */
export const useVisitDraftStore = create<Record<string, VisitDraft | undefined>>()(
  persist(() => ({}), { name: 'visit-drafts', storage: createJSONStorage(() => AsyncStorage) }),
);

export function addDraftEdits(key: string, edits: VisitDraft): void {
  useVisitDraftStore.setState(({ [key]: draft }) => ({
    [key]: { ...draft, ...edits, ratings: { ...draft?.ratings, ...edits.ratings } },
  }));
}

export function removeDraft(key: string): void {
  useVisitDraftStore.setState({ [key]: undefined });
}
