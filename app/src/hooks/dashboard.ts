import { useQuery } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';

export type Dashboard = Schemas['Dashboard'];
export type OutOfClassStudent = Schemas['OutOfClassStudent'];

// The start of a period changes the figures without any write that the server could announce.
const REFETCH_INTERVAL_MS = 60_000;

export function useDashboard() {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: ({ signal }) => api.get('/dashboard', { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useDayAttendance(date: string) {
  return useQuery({
    queryKey: ['dashboard', 'attendance', date],
    queryFn: ({ signal }) => api.get('/dashboard/attendance', { query: { date }, signal }),
  });
}

/** The lessons of `date` that have started. Co-teachers' lessons share a `sheet_id`. */
export function useDueLessons(date: string) {
  return useQuery({
    queryKey: ['dashboard', 'sheets', date],
    queryFn: ({ signal }) => api.get('/dashboard/sheets', { query: { date }, signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
