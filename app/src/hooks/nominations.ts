import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export type Nomination = Schemas['Nomination'];

const PATH = '/gifted-nominations/{nomination_id}';
const TOPICS = ['nominations'];

export function useNominations() {
  return usePagedQuery({
    queryKey: ['nominations', 'list'],
    fetchPage: (offset, signal) => api.get('/gifted-nominations', { query: { offset }, signal }),
  });
}

export function useNomination(nomination_id: string) {
  return useQuery({
    queryKey: ['nominations', nomination_id],
    queryFn: ({ signal }) => api.get(PATH, { path: { nomination_id }, signal }),
  });
}

export function useCreateNomination() {
  return useApiMutation(
    (body: Schemas['NominationCreate']) => api.post('/gifted-nominations', { body }),
    TOPICS,
  );
}

export function useUpdateNomination(nomination_id: string) {
  return useApiMutation(
    (body: Schemas['NominationUpdate']) => api.put(PATH, { path: { nomination_id }, body }),
    TOPICS,
  );
}

export function useWithdrawNomination(nomination_id: string) {
  return useApiMutation(() => api.delete(PATH, { path: { nomination_id } }), TOPICS);
}

export function useReviewNomination(nomination_id: string) {
  return useApiMutation(
    (body: Schemas['NominationReview']) =>
      api.post(`${PATH}/review`, { path: { nomination_id }, body }),
    TOPICS,
  );
}
