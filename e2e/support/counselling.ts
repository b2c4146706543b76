import type { Schemas } from '../../app/src/services/api/types';
import type { Backend } from './Backend';

export function getOverview(backend: Backend) {
  return backend.request<Schemas['CounsellingOverview']>(
    'counsellor',
    'GET',
    '/counselling-overview',
  );
}

/** Returns the demo case whose follow-up has been due the longest. */
export async function getOverdueCase(backend: Backend) {
  const path = `/counselling-cases/${(await getOverview(backend)).due_cases[0]!.id}`;
  return backend.request<Schemas['CaseDetail']>('counsellor', 'GET', path);
}
