import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { api } from '../services/api/client';
import { selectIsOnline, useConnectivityStore } from '../store/connectivity';
import {
  addDraftEdits,
  removeDraft,
  useVisitDraftStore,
  type VisitDraft,
} from '../store/visitDrafts';
import { useProfile } from './profile';
import { createVisitQuery } from './visits';

const SAVE_DELAY_MS = 700;
const RETRY_DELAY_MS = 10_000;

export function useVisitDraft(visitId: string) {
  const key = `${useProfile().id}/${visitId}`;
  const draft = useVisitDraftStore((drafts) => drafts[key]);
  return { key, draft, discardDraft: () => removeDraft(key) };
}

function useSaveDraft(visit_id: string, key: string) {
  const queryClient = useQueryClient();
  const { queryKey } = createVisitQuery(visit_id);

  return useMutation({
    // Mutations of one scope run in order, so an older draft never overwrites a newer one.
    scope: { id: key },
    async mutationFn() {
      const body = useVisitDraftStore.getState()[key];
      if (!body) return;
      const visit = await api.patch('/visits/{visit_id}', { path: { visit_id }, body });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, visit);
      void queryClient.invalidateQueries({ queryKey: ['visits', 'list'] });
      return body;
    },
    onSuccess(savedDraft) {
      // An edit made during the request replaces the draft object, which is then sent again.
      if (useVisitDraftStore.getState()[key] === savedDraft) removeDraft(key);
    },
    onError: (error) => void (error.isPermanent && queryClient.invalidateQueries({ queryKey })),
  });
}

/** Stores each edit on the phone at once, and sends the draft after a pause and on unmount. */
export function useVisitAutosave(visitId: string) {
  const { key, draft } = useVisitDraft(visitId);
  const isOnline = useConnectivityStore(selectIsOnline);
  const { mutate, mutateAsync, isPending, error } = useSaveDraft(visitId, key);
  const addEdits = useCallback((edits: VisitDraft) => addDraftEdits(key, edits), [key]);

  useEffect(() => {
    if (!draft || isPending || !isOnline) return;
    const timer = setTimeout(mutate, error ? RETRY_DELAY_MS : SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, isPending, isOnline, error, mutate]);

  useEffect(() => () => mutate(), [mutate]);

  return { draft, error, addEdits, saveDraft: mutateAsync };
}
