import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';

export type SetupProgress = Schemas['SetupProgress'];

export function useSetupProgress({ enabled = true } = {}) {
  return useQuery({
    queryKey: ['setup'],
    queryFn: ({ signal }) => api.get('/setup', { signal }),
    enabled,
  });
}
