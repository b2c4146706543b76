import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useNow } from '../utils';
import { useApiMutation } from './useApiMutation';

export type OpenPass = Schemas['OpenPass'];

const PASS_TOPICS = ['classroom-passes'];

export function useIsLessonUnderWay({ starts_at, ends_at }: Schemas['Sheet']): boolean {
  const now = useNow();
  return new Date(starts_at) <= now && now < new Date(ends_at);
}

/** Empty outside the lesson, because every pass lapses at its end. */
export function useOpenPasses(sheet: Schemas['Sheet']): OpenPass[] {
  const isUnderWay = useIsLessonUnderWay(sheet);
  const { data } = useQuery({
    queryKey: ['classroom-passes', sheet.id],
    queryFn: ({ signal }) =>
      api.get('/classroom-passes', { query: { sheet_id: sheet.id }, signal }),
    enabled: isUnderWay,
  });
  return (isUnderWay && data) || [];
}

export function useStartPass() {
  return useApiMutation(
    (body: Schemas['PassCreate']) => api.post('/classroom-passes', { body }),
    PASS_TOPICS,
  );
}

export function useEndPass() {
  return useApiMutation(
    (pass_id: string) => api.post('/classroom-passes/{pass_id}/end', { path: { pass_id } }),
    PASS_TOPICS,
  );
}
